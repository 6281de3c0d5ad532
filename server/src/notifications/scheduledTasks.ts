import { subDays } from 'date-fns';
import { lt, sql } from 'drizzle-orm';
import { writeCatalog } from '../catalog/writeCatalog.ts';
import type { Dependencies } from '../dependencies.ts';
import { picks } from '../picks/tables.ts';
import { isPushExpired } from '../pushes/queries.ts';
import { pushes } from '../pushes/tables.ts';
import { announceNews, announceReleases } from './announcements.ts';
import { notifications } from './tables.ts';

const NOTIFICATION_TTL_DAYS = 90;

/** Announces what became due after it was saved. The catalog lock excludes other processes. */
export async function announceDueEntities(dependencies: Dependencies): Promise<void> {
  await writeCatalog(dependencies, async write => {
    await announceReleases(write);
    await announceNews(write);
  });
}

/** Deletes expired notifications and pushes, and the picks of deleted slots. */
export async function pruneNotificationData({ database, getNow }: Dependencies): Promise<void> {
  const minCreatedAt = subDays(getNow(), NOTIFICATION_TTL_DAYS).toISOString();
  await database.delete(notifications).where(lt(notifications.createdAt, minCreatedAt));
  await database.delete(pushes).where(isPushExpired(getNow()));
  await database
    .delete(picks)
    .where(sql`not exists (select from lineup_slots where lineup_slots.id = picks.lineup_slot_id)`);
}
