import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { artists } from '../artists/tables.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, type Selection } from '../database/selection.ts';
import type { MemberNotification } from './schemas.ts';
import { notifications } from './tables.ts';

const memberColumns = omit(getTableColumns(notifications), [
  'userId',
  'timeZone',
  'throttleEntityId',
  'isPushPending',
]);

export function findNotifications(
  database: Database,
  selection: Selection,
): Promise<MemberNotification[]> {
  return applySelection(database.select(memberColumns).from(notifications).$dynamic(), selection);
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  maxCreatedAt: string,
): Promise<void> {
  await database
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.isRead, false),
        lte(notifications.createdAt, maxCreatedAt),
      ),
    );
}

/** Records `entityIds` as announced, and returns those that were not announced before. */
export async function markAnnounced(database: Database, entityIds: string[]): Promise<Set<string>> {
  const { rows } = await database.execute<{ entityId: string }>(sql`
    insert into announcements (entity_id) select unnest(${sql.param(entityIds)}::uuid[])
    on conflict do nothing returning entity_id as "entityId"`);
  return new Set(rows.map(row => row.entityId));
}

export async function findArtistNames(
  database: Database,
  artistIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .select({ id: artists.id, name: artists.name })
    .from(artists)
    .where(isAnyOf(artists.id, artistIds));
  return new Map(rows.map(({ id, name }) => [id, name]));
}
