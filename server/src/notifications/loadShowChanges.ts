import assert from 'node:assert';
import { eq } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import type { PerformanceChange } from '../catalog/performanceSnapshots.ts';
import { performanceSnapshots } from '../catalog/tables.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import type { Festival } from '../festivals/schemas.ts';
import { festivals } from '../festivals/tables.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import { venues } from '../venues/tables.ts';
import { diffSlots, hasSameTimes, type SlotDiff } from './diffSlots.ts';
import { findArtistNames, markAnnounced } from './queries.ts';

export interface SlotChange extends SlotDiff {
  artistName: string;
}

interface ShowDetails {
  venueName: string;
  timeZone: string;
  imageUrl: string | null;
  festival: Festival | null;
}

export interface ShowChange extends PerformanceChange, ShowDetails {
  slotChanges: SlotChange[];
}

async function findShowDetails(
  database: Database,
  performanceIds: string[],
): Promise<Record<string, ShowDetails>> {
  const rows = await database
    .select({
      performanceId: performances.id,
      venueName: venues.name,
      timeZone: venues.timeZone,
      imageUrl: performanceSnapshots.artworkUrl,
      festival: festivals,
    })
    .from(performances)
    .innerJoin(venues, eq(venues.id, performances.venueId))
    .innerJoin(performanceSnapshots, eq(performanceSnapshots.performanceId, performances.id))
    .leftJoin(festivals, eq(festivals.id, performances.festivalId))
    .where(isAnyOf(performances.id, performanceIds));
  return keyBy(rows, row => row.performanceId);
}

/** Omits the slots that only left or rejoined a public lineup with their artist's `published`. */
async function omitVisibilityDiffs(transaction: Database, diffs: SlotDiff[]): Promise<SlotDiff[]> {
  function getSlotIds(type: SlotDiff['type']): string[] {
    return diffs.filter(diff => diff.type === type).map(diff => diff.slot.id);
  }
  const newSlotIds = await markAnnounced(transaction, getSlotIds('added'));
  const hiddenSlots = await transaction
    .select({ id: lineupSlots.id })
    .from(lineupSlots)
    .where(isAnyOf(lineupSlots.id, getSlotIds('removed')));
  const hiddenSlotIds = new Set(hiddenSlots.map(slot => slot.id));
  return diffs.filter(({ type, slot }) =>
    type === 'added' ? newSlotIds.has(slot.id) : !hiddenSlotIds.has(slot.id),
  );
}

/** Compares all lineups at once, because a slot can move to another day of its festival. */
async function loadSlotChanges(
  transaction: Database,
  changes: PerformanceChange[],
  now: string,
): Promise<SlotChange[]> {
  const upcomingDiffs = diffSlots(
    changes.flatMap(change => change.previous?.lineup ?? []),
    changes.flatMap(change => change.current.lineup),
  ).filter(({ slot, previousSlot }) => slot.endAt > now || previousSlot.endAt > now);
  const diffs = await omitVisibilityDiffs(transaction, upcomingDiffs);
  const artistIds = diffs.map(diff => diff.slot.artistId);
  const artistNames = await findArtistNames(transaction, artistIds);
  // The artist of a slot that was removed while its show was a draft may have been deleted since.
  return diffs.map(diff => ({
    ...diff,
    artistName: artistNames.get(diff.slot.artistId) ?? 'One act',
  }));
}

/** A slot whose previous stage is not among `currentStages` stayed on a renamed stage. */
function isStageRename(change: SlotChange, currentStages: Set<string | null>): boolean {
  const { type, slot, previousSlot } = change;
  return (
    type === 'moved' && hasSameTimes(slot, previousSlot) && !currentStages.has(previousSlot.stage)
  );
}

/** Returns the `changes` to shows that have not ended, with what their notifications name. */
export async function loadShowChanges(
  { transaction, dependencies }: CatalogWrite,
  changes: PerformanceChange[],
): Promise<ShowChange[]> {
  const now = dependencies.getNow().toISOString();
  const upcomingChanges = changes.filter(
    ({ previous, current }) => current.endAt > now || (previous && previous.endAt > now),
  );
  const performanceIds = upcomingChanges.map(change => change.current.id);
  const detailsById = await findShowDetails(transaction, performanceIds);
  const slotChangesById = groupBy(
    await loadSlotChanges(transaction, changes, now),
    change => change.slot.performanceId,
  );

  return upcomingChanges.map(({ previous, current }) => {
    const details = detailsById[current.id];
    assert(details, `performance ${current.id} has no snapshot`);
    const stages = new Set(details.festival?.stages ?? current.lineup.map(slot => slot.stage));
    const slotChanges = (slotChangesById[current.id] ?? []).filter(
      change => !isStageRename(change, stages),
    );
    return { ...details, previous, current, slotChanges };
  });
}
