import { randomUUID } from 'node:crypto';
import { differenceBy } from 'es-toolkit';
import { artists } from '../artists/tables.ts';
import { assertReferencesExist } from '../catalog/assertReferencesExist.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { getZonedFestival } from '../festivals/queries.ts';
import { saveFestivalSlots } from '../festivals/saveFestivalSlots.ts';
import { festivals } from '../festivals/tables.ts';
import { venues } from '../venues/tables.ts';
import { deleteLineupSlots, upsertLineupSlots } from './queries.ts';
import { resolveFestivalDay } from './resolveFestivalDay.ts';
import type { LineupSlot, Performance, PerformanceInput } from './schemas.ts';
import { performances } from './tables.ts';
import { validateTimes } from './validateTimes.ts';

export async function savePerformance(
  write: CatalogWrite,
  id: string,
  input: PerformanceInput,
  previous?: Performance,
): Promise<void> {
  const { transaction, updatedAt } = write;
  await assertPerformanceReferencesExist(transaction, input);
  const festival = input.festivalId ? await getZonedFestival(transaction, input.festivalId) : null;
  validateTimes(input, festival);

  const { lineup, ...fields } = input;
  const dayFields = festival
    ? await resolveFestivalDay(transaction, input, festival, previous)
    : { festivalDate: null };
  const status = resolveStatus({ ...input, ...dayFields }, previous);
  const row = { ...fields, ...dayFields, id, updatedAt, status };
  await transaction
    .insert(performances)
    .values(row)
    .onConflictDoUpdate({ target: performances.id, set: row });

  const previousSlots = previous?.lineup ?? [];
  const savedSlots = assignSlotIds(id, lineup, previousSlots);
  const removedSlotIds = differenceBy(previousSlots, savedSlots, slot => slot.id).map(
    slot => slot.id,
  );
  if (festival) {
    // A day that is created for the slots of a draft is a draft too.
    const published = festival.published && input.published;
    await saveFestivalSlots(write, { ...festival, published }, savedSlots, removedSlotIds);
  } else {
    await deleteLineupSlots(transaction, removedSlotIds);
    await upsertLineupSlots(transaction, savedSlots);
  }
}

async function assertPerformanceReferencesExist(
  database: Database,
  input: PerformanceInput,
): Promise<void> {
  await assertReferencesExist(database, venues, { venueId: input.venueId });
  if (input.festivalId) {
    await assertReferencesExist(database, festivals, { festivalId: input.festivalId });
  }
  const artistFields = input.lineup.map(
    (slot, index) => [`lineup.${index}.artistId`, slot.artistId] as const,
  );
  await assertReferencesExist(database, artists, Object.fromEntries(artistFields));
}

/** The times of a festival day with slots follow those slots, so only its date counts. */
function isRescheduled(input: PerformanceInput, previous: Performance): boolean {
  if (input.festivalDate && previous.festivalDate && input.lineup.length > 0) {
    return input.festivalDate !== previous.festivalDate;
  }
  return input.startAt !== previous.startAt || input.endAt !== previous.endAt;
}

function resolveStatus(input: PerformanceInput, previous?: Performance): Performance['status'] {
  const status = input.status ?? previous?.status ?? 'scheduled';
  const isChanged = previous?.published && isRescheduled(input, previous);
  return isChanged && status !== 'cancelled' ? 'changed' : status;
}

/** A slot keeps its id, and so its picks, only while it belongs to the same artist. */
function assignSlotIds(
  performanceId: string,
  lineup: PerformanceInput['lineup'],
  previousSlots: LineupSlot[],
): LineupSlot[] {
  const unclaimedArtistIds = new Map(previousSlots.map(slot => [slot.id, slot.artistId]));
  return lineup.map((slot, index) => {
    const id =
      slot.id && unclaimedArtistIds.get(slot.id) === slot.artistId ? slot.id : randomUUID();
    unclaimedArtistIds.delete(id);
    return { ...slot, id, performanceId, order: slot.order ?? index };
  });
}
