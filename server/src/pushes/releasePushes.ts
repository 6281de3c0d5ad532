import { subHours } from 'date-fns';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { chunk, groupBy, uniq } from 'es-toolkit';
import { users } from '../accounts/tables.ts';
import { findEntityReferences } from '../catalog/entityReferences.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { runTransaction } from '../database/transactions.ts';
import type { Dependencies } from '../dependencies.ts';
import { devices } from '../devices/tables.ts';
import { notifications } from '../notifications/tables.ts';
import { buildPushes, type DueNotification, type NewPush, type PushDevice } from './buildPushes.ts';
import { enqueueJob, SEND_QUEUE_NAME } from './jobQueue.ts';
import type { SendJobData } from './sendPushes.ts';

const THROTTLE_HOURS = 1;
/** The pairs of member and entity that one transaction releases. */
const RELEASE_BATCH_SIZE = 2000;
const SEND_BATCH_SIZE = 200;

/** Marks as released, and returns, a batch of the pending notifications that are not throttled. */
async function claimDueNotifications(transaction: Database, now: Date): Promise<DueNotification[]> {
  const dueIds = sql`
    select unnest(ids) from (
      select array_agg(id) as ids from notifications as pending
      where is_push_pending
      group by user_id, throttle_entity_id
      having not exists (
        select from devices join pushes on pushes.device_id = devices.id
        where devices.user_id = pending.user_id
          and pushes.throttle_entity_id = pending.throttle_entity_id
          and pushes.created_at > ${subHours(now, THROTTLE_HOURS).toISOString()})
      limit ${RELEASE_BATCH_SIZE}) as batch`;
  const isSuperseded = sql<boolean>`notifications.kind = 'new_show' and exists (
    select from notifications as later
    where later.user_id = notifications.user_id and later.created_at > notifications.created_at
      and later.subject_id = notifications.subject_id and later.kind in ('cancelled', 'time_changed'))`;
  return transaction
    .update(notifications)
    .set({ isPushPending: false })
    .where(sql`${notifications.id} = any(array(${dueIds}))`)
    .returning({ ...getTableColumns(notifications), isSuperseded });
}

/** The row locks keep the returned devices from being deleted before their pushes are inserted. */
function lockDevices(transaction: Database, userIds: string[]): Promise<PushDevice[]> {
  return transaction
    .select({
      id: devices.id,
      userId: devices.userId,
      platform: devices.platform,
      timeZone: devices.timeZone,
      pushOptIn: users.pushOptIn,
      newsOptIn: users.newsOptIn,
    })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(isAnyOf(devices.userId, userIds))
    .for('key share', { of: devices });
}

async function insertPushes(transaction: Database, pushes: NewPush[], now: Date): Promise<void> {
  await transaction.execute(sql`
    insert into pushes (id, device_id, throttle_entity_id, title, body, url, created_at)
    select *, ${now.toISOString()} from jsonb_to_recordset(${JSON.stringify(pushes)}::jsonb) as pushes (
      id uuid, "deviceId" uuid, "throttleEntityId" uuid, title text, body text, url text)`);
}

/** Releases one batch, and returns whether any notification was due. */
async function releaseBatch(
  { jobQueue, pushSender, getNow }: Dependencies,
  transaction: Database,
): Promise<boolean> {
  // Serializes releases across processes, so that each sees the pushes of the one before.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('release_pushes'))`);
  const now = getNow();
  const dueNotifications = await claimDueNotifications(transaction, now);
  if (dueNotifications.length === 0) {
    return false;
  }
  const notificationsByUserId = groupBy(dueNotifications, notification => notification.userId);
  const entityIds = uniq(dueNotifications.flatMap(row => [row.subjectId, row.throttleEntityId]));
  const references = await findEntityReferences(transaction, entityIds, 'public');
  const visibleTitles = new Map(references.map(({ id, title }) => [id, title]));
  const recipientDevices = await lockDevices(transaction, Object.keys(notificationsByUserId));
  const pushes = recipientDevices.flatMap(device =>
    buildPushes(device, notificationsByUserId[device.userId] ?? [], visibleTitles),
  );
  await insertPushes(transaction, pushes, now);

  if (pushSender) {
    const iosPushIds = pushes.filter(push => push.platform === 'ios').map(push => push.id);
    for (const pushIds of chunk(iosPushIds, SEND_BATCH_SIZE)) {
      await enqueueJob(jobQueue, transaction, SEND_QUEUE_NAME, { pushIds } satisfies SendJobData);
    }
  }
  return true;
}

/**
 * Merges each member's pending notifications into one push per device and entity. Notifications
 * of an entity that the member had a push for within `THROTTLE_HOURS` stay pending.
 */
export async function releasePushes(dependencies: Dependencies): Promise<void> {
  let hasReleased: boolean;
  do {
    hasReleased = await runTransaction(dependencies.database, transaction =>
      releaseBatch(dependencies, transaction),
    );
  } while (hasReleased);
}
