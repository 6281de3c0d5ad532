import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { isLineupSlotVisible } from '../catalog/visibility.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { Dependencies } from '../dependencies.ts';
import { HttpError } from '../http/errors.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import type { TimetablePick } from './schemas.ts';
import { picks } from './tables.ts';

/** `id` is the lineup slot's id. */
type PickRow = Omit<TimetablePick, 'lineupSlotId'> & { id: string };

function matchesPick(userId: string, lineupSlotId: string): SQL | undefined {
  return and(eq(picks.userId, userId), eq(picks.lineupSlotId, lineupSlotId));
}

export function findVisiblePickRows(database: Database, selection: Selection): Promise<PickRow[]> {
  const query = database
    .select({
      id: picks.lineupSlotId,
      festivalId: sql<string>`${performances.festivalId}`,
      createdAt: picks.createdAt,
    })
    .from(picks)
    .innerJoin(lineupSlots, eq(lineupSlots.id, picks.lineupSlotId))
    .innerJoin(performances, eq(performances.id, lineupSlots.performanceId));
  return applySelection(
    query.$dynamic(),
    narrowSelection(selection, and(isNotNull(performances.festivalId), isLineupSlotVisible)),
  );
}

/** A pick made offline can arrive while its festival is unpublished. It is stored, and suspended. */
const wasLineupSlotVisible = sql`exists (
  select from performance_snapshots as snapshots
  where snapshots.performance_id = lineup_slots.performance_id
    and snapshots.performance -> 'lineup' @> jsonb_build_array(jsonb_build_object('id', lineup_slots.id)))`;

/** Throws 422 unless the slot is a festival slot that has been public, or is already picked. */
export async function savePick(
  { database, getNow }: Dependencies,
  userId: string,
  lineupSlotId: string,
): Promise<void> {
  if ((await database.$count(picks, matchesPick(userId, lineupSlotId))) > 0) {
    return;
  }
  const [slot] = await database
    .select({ festivalId: performances.festivalId })
    .from(lineupSlots)
    .innerJoin(performances, eq(performances.id, lineupSlots.performanceId))
    .where(and(eq(lineupSlots.id, lineupSlotId), or(isLineupSlotVisible, wasLineupSlotVisible)));
  if (!slot) {
    const message = 'That set is no longer on the lineup, so it wasn’t added to your timetable.';
    throw new HttpError(422, 'not_listed', message);
  }
  if (!slot.festivalId) {
    throw new HttpError(422, 'not_festival_slot', 'Only festival sets can go in your timetable.');
  }
  await database
    .insert(picks)
    .values({ userId, lineupSlotId, createdAt: getNow().toISOString() })
    .onConflictDoNothing();
}

export async function deletePick(
  database: Database,
  userId: string,
  lineupSlotId: string,
): Promise<void> {
  await database.delete(picks).where(matchesPick(userId, lineupSlotId));
}
