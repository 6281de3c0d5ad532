import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import { artists } from '../artists/tables.ts';
import { assertReferencesExist } from '../catalog/assertReferencesExist.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { getFestivalDate, isWithinFestival } from '../festivals/festivalDays.ts';
import { getZonedFestival, type ZonedFestival } from '../festivals/queries.ts';
import { saveFestivalSlots } from '../festivals/saveFestivalSlots.ts';
import { festivals } from '../festivals/tables.ts';
import { createValidationError } from '../http/errors.ts';
import { venues } from '../venues/tables.ts';
import { deleteLineupSlots, upsertLineupSlots } from './queries.ts';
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
  const festivalDate = festival && (await resolveFestivalDate(transaction, id, input, festival));
  const row = { ...fields, id, updatedAt, festivalDate, status: resolveStatus(input, previous) };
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
    await saveFestivalSlots(write, festival, savedSlots, removedSlotIds);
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

/** Returns the festival day that the performance stands for; throws 422 if it is not free. */
async function resolveFestivalDate(
  database: Database,
  id: string,
  input: PerformanceInput,
  festival: ZonedFestival,
): Promise<string> {
  const festivalDate = input.festivalDate ?? getFestivalDate(input.startAt, festival.timeZone);
  if (!isWithinFestival(festivalDate, festival)) {
    throw createValidationError({ startAt: 'This day is outside the festival’s dates' });
  }
  const sameDayCount = await database.$count(
    performances,
    and(
      eq(performances.festivalId, festival.id),
      eq(performances.festivalDate, festivalDate),
      ne(performances.id, id),
    ),
  );
  if (sameDayCount > 0) {
    throw createValidationError({
      startAt: 'The festival already has this day. Add the sets there.',
    });
  }
  return festivalDate;
}

function resolveStatus(input: PerformanceInput, previous?: Performance): Performance['status'] {
  const status = input.status ?? previous?.status ?? 'scheduled';
  const isRescheduled =
    previous?.published && (previous.startAt !== input.startAt || previous.endAt !== input.endAt);
  return isRescheduled && status !== 'cancelled' ? 'changed' : status;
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
