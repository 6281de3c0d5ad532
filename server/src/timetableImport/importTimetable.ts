import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { writeCatalog } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import type { Dependencies } from '../dependencies.ts';
import { getZonedFestival } from '../festivals/queries.ts';
import { saveFestivalSlots, type FestivalSlot } from '../festivals/saveFestivalSlots.ts';
import type { ImportedSet } from './buildSets.ts';
import { describePlan } from './describePlan.ts';
import type { StoredSlot } from './matchSlots.ts';
import { planImport } from './planImport.ts';
import {
  findArtistIdsByKey,
  findStoredSlots,
  insertArtists,
  loadNameNormalizer,
  type NewArtist,
} from './queries.ts';
import { readTable } from './readTable.ts';
import type { TimetableImportInput, TimetableImportResult } from './schemas.ts';

/** A set of the text, and the identity of the slot that stores it. */
interface SlotAssignment {
  slot: Pick<StoredSlot, 'id' | 'artistId' | 'order'>;
  set: ImportedSet;
}

export function importTimetable(
  dependencies: Dependencies,
  festivalId: string,
  { timetableText, isDryRun, skipInvalidRows }: TimetableImportInput,
): Promise<TimetableImportResult> {
  const rows = readTable(timetableText);

  return writeCatalog(dependencies, async write => {
    const { transaction } = write;
    const festival = await getZonedFestival(transaction, festivalId);
    const storedSlots = await findStoredSlots(transaction, festivalId);
    const normalizeName = await loadNameNormalizer(transaction, [
      ...festival.stages,
      ...rows.flatMap(({ cells }) => [cells.artist, cells.stage]),
    ]);
    const plan = planImport(rows, festival, storedSlots, normalizeName);
    const { additions, newArtists } = await assignNewSlots(
      transaction,
      plan.addedSets,
      storedSlots,
    );

    const isApplied = !isDryRun && (skipInvalidRows || plan.invalidRows.length === 0);
    if (isApplied) {
      const savedSlots = buildFestivalSlots([...additions, ...plan.changes]);
      const removedSlotIds = plan.removedSlots.map(slot => slot.id);
      await insertArtists(write, newArtists, festival.published);
      await saveFestivalSlots(write, festival, savedSlots, removedSlotIds);
    }
    return {
      isApplied,
      ...describePlan(plan),
      newArtistNames: newArtists.map(artist => artist.name),
      timeZone: festival.timeZone,
    };
  });
}

/** Gives each of `addedSets` a slot id and an artist. `newArtists` are not stored yet. */
async function assignNewSlots(
  database: Database,
  addedSets: ImportedSet[],
  storedSlots: StoredSlot[],
): Promise<{ additions: SlotAssignment[]; newArtists: NewArtist[] }> {
  const artistIdsByKey = await findArtistIdsByKey(
    database,
    addedSets.map(set => set.artistKey),
    storedSlots.map(slot => slot.artistId),
  );
  const additions: SlotAssignment[] = [];
  const newArtists: NewArtist[] = [];
  for (const [order, set] of addedSets.entries()) {
    let artistId = artistIdsByKey.get(set.artistKey);
    if (!artistId) {
      artistId = randomUUID();
      artistIdsByKey.set(set.artistKey, artistId);
      newArtists.push({ id: artistId, name: set.artistName });
    }
    additions.push({ slot: { id: randomUUID(), artistId, order }, set });
  }
  return { additions, newArtists };
}

/** The slots are in line order, which becomes the order of the festival's new stages. */
function buildFestivalSlots(assignments: SlotAssignment[]): FestivalSlot[] {
  return assignments
    .toSorted((first, second) => first.set.lineNumber - second.set.lineNumber)
    .map(({ slot, set }) => ({
      ...pick(slot, ['id', 'artistId', 'order']),
      ...pick(set, ['stage', 'startAt', 'endAt']),
    }));
}
