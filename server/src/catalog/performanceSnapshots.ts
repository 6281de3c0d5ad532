import { sql } from 'drizzle-orm';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { findVisiblePerformances } from '../performances/queries.ts';
import type { Performance } from '../performances/schemas.ts';
import { performances } from '../performances/tables.ts';
import { performanceSnapshots } from './tables.ts';

export interface PerformanceChange {
  /** As guests last saw it, or null if it has never been visible. */
  previous: Performance | null;
  current: Performance;
}

/** Stores the visible performances among `performanceIds`; hidden ones keep their last snapshot. */
export async function updatePerformanceSnapshots(
  transaction: Database,
  performanceIds: string[],
): Promise<PerformanceChange[]> {
  const visiblePerformances = await findVisiblePerformances(transaction, {
    where: isAnyOf(performances.id, performanceIds),
  });
  if (visiblePerformances.length === 0) {
    return [];
  }
  const snapshots = await transaction
    .select()
    .from(performanceSnapshots)
    .where(isAnyOf(performanceSnapshots.performanceId, performanceIds));
  const previousById = new Map(
    snapshots.map(snapshot => [snapshot.performanceId, snapshot.performance]),
  );

  await transaction.execute(sql`
    insert into performance_snapshots (performance_id, performance, venue_name, artwork_url)
    select (performance ->> 'id')::uuid, performance, venues.name,
      coalesce(performance ->> 'posterUrl', headliner.photo_url)
    from jsonb_array_elements(${JSON.stringify(visiblePerformances)}::jsonb) as performance
    join venues on venues.id = (performance ->> 'venueId')::uuid
    left join artists as headliner on headliner.id = (performance -> 'lineup' -> -1 ->> 'artistId')::uuid
    on conflict (performance_id) do update
    set performance = excluded.performance, venue_name = excluded.venue_name, artwork_url = excluded.artwork_url`);

  return visiblePerformances.map(current => ({
    previous: previousById.get(current.id) ?? null,
    current,
  }));
}
