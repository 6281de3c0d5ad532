import { and, asc, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import {
  isArtistVisible,
  isPerformanceVisible,
  isSetlistVisible,
  isSlotArtistVisible,
} from '../catalog/visibility.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { LineupSlot, Performance } from './schemas.ts';
import { lineupSlots, performances } from './tables.ts';

const editorColumns = {
  ...omit(getTableColumns(performances), ['searchText']),
  // A count, because PostgreSQL can plan EXISTS here as a scan of every setlist.
  hasSetlist: sql<boolean>`(
    select count(*) > 0 from setlists where setlists.performance_id = performances.id and ${isSetlistVisible})`,
};

const publicColumns = {
  ...editorColumns,
  posterUrl: sql<string | null>`coalesce(
    performances.poster_url, (select poster_url from festivals where festivals.id = performances.festival_id))`,
};

async function attachLineups(
  database: Database,
  rows: Omit<Performance, 'lineup'>[],
  slotCondition?: SQL,
): Promise<Performance[]> {
  if (rows.length === 0) {
    return [];
  }
  const performanceIds = rows.map(row => row.id);
  const slots = await database
    .select()
    .from(lineupSlots)
    .where(and(isAnyOf(lineupSlots.performanceId, performanceIds), slotCondition))
    .orderBy(asc(lineupSlots.startAt), asc(lineupSlots.order), asc(lineupSlots.id));
  const slotsByPerformanceId = groupBy(slots, slot => slot.performanceId);
  return rows.map(row => ({ ...row, lineup: slotsByPerformanceId[row.id] ?? [] }));
}

export async function findPerformances(
  database: Database,
  selection: Selection,
): Promise<Performance[]> {
  const rows = await applySelection(
    database.select(editorColumns).from(performances).$dynamic(),
    selection,
  );
  return attachLineups(database, rows);
}

/** A festival day without a poster shows its festival's. Slots of draft artists are left out. */
export async function findVisiblePerformances(
  database: Database,
  selection: Selection,
): Promise<Performance[]> {
  const rows = await applySelection(
    database.select(publicColumns).from(performances).$dynamic(),
    narrowSelection(selection, isPerformanceVisible),
  );
  return attachLineups(database, rows, isSlotArtistVisible);
}

/** Matches performances whose lineup has a visible artist that meets `artistCondition`. */
export function hasLineupArtist(artistCondition: SQL): SQL {
  return sql`performances.id in (
    select performance_id from lineup_slots join artists on artists.id = lineup_slots.artist_id
    where ${isArtistVisible} and ${artistCondition})`;
}

/** Inserts or updates `slots` by id. An updated slot keeps its picks. */
export async function upsertLineupSlots(database: Database, slots: LineupSlot[]): Promise<void> {
  await database.execute(sql`
    insert into lineup_slots (id, performance_id, artist_id, stage, start_at, end_at, "order")
    select * from jsonb_to_recordset(${JSON.stringify(slots)}::jsonb) as slots (
      id uuid, "performanceId" uuid, "artistId" uuid, stage text,
      "startAt" timestamptz, "endAt" timestamptz, "order" integer)
    on conflict (id) do update
    set performance_id = excluded.performance_id, stage = excluded.stage,
      start_at = excluded.start_at, end_at = excluded.end_at, "order" = excluded."order"`);
}

export async function deleteLineupSlots(database: Database, slotIds: string[]): Promise<void> {
  await database.delete(lineupSlots).where(isAnyOf(lineupSlots.id, slotIds));
}
