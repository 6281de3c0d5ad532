import { and, eq, getTableColumns, lte } from 'drizzle-orm';
import { omit } from 'es-toolkit';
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
