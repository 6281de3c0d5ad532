import { sql } from 'drizzle-orm';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { enqueueJob, RELEASE_QUEUE_NAME } from '../pushes/jobQueue.ts';
import type { MemberNotification } from './schemas.ts';

export type NotificationContent = Omit<MemberNotification, 'id' | 'createdAt' | 'isRead'> & {
  timeZone: string;
};

interface NotificationAudience {
  /** Ids of favorite targets, of performances with tickets, and of picked lineup slots. */
  followedIds?: string[];
  userIds?: string[];
  /** The favorite target through which `userIds` were matched, if any. */
  favoriteId?: string | null;
  includesNewsOptIn?: boolean;
}

export type NotificationEvent = NotificationContent & NotificationAudience;

/**
 * Inserts one notification per member and subject: the first of `events` whose audience has the
 * member. A new show or release counts against the push limit of the matched favorite, and
 * anything else against its subject's.
 */
export async function insertNotifications(
  { transaction, dependencies, updatedAt }: CatalogWrite,
  events: NotificationEvent[],
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  const indexedEvents = events.map((event, index) => ({ ...event, index }));
  // `for key share` skips a concurrently deleted account, which would fail the foreign key.
  const { rowCount } = await transaction.execute(sql`
    with events as (
      select * from jsonb_to_recordset(${JSON.stringify(indexedEvents)}::jsonb) as events (
        index integer, kind notification_kind, title text, body text,
        "subjectType" notification_subject_type, "subjectId" uuid, "imageUrl" text,
        "startAt" timestamptz, "previousStartAt" timestamptz, "timeZone" text,
        "followedIds" uuid[], "userIds" uuid[], "favoriteId" uuid, "includesNewsOptIn" boolean)
    ), recipients as (
      select distinct on (user_id, "subjectId") user_id, favorite_id, kind, title, body,
        "subjectType", "subjectId", "imageUrl", "startAt", "previousStartAt", "timeZone"
      from events cross join lateral (
        select user_id, target_type, target_id as favorite_id from favorites where target_id = any("followedIds")
        union all select user_id, null, null from tickets where performance_id = any("followedIds")
        union all select user_id, null, null from picks where lineup_slot_id = any("followedIds")
        union all select unnest("userIds"), null, "favoriteId"
        union all select id, null, null from users where "includesNewsOptIn" and news_opt_in
      ) as audience
      order by user_id, "subjectId", index, target_type, favorite_id
    )
    insert into notifications (
      user_id, kind, title, body, subject_type, subject_id, image_url, start_at,
      previous_start_at, time_zone, created_at, is_push_pending, throttle_entity_id)
    select user_id, kind, title, body, "subjectType", "subjectId", "imageUrl", "startAt",
      "previousStartAt", "timeZone", ${updatedAt},
      case when kind = 'news' then users.news_opt_in else users.push_opt_in end,
      coalesce(case when kind in ('new_show', 'release') then favorite_id end, "subjectId")
    from recipients join users on users.id = recipients.user_id
    for key share of users`);

  if (rowCount) {
    await enqueueJob(dependencies.jobQueue, transaction, RELEASE_QUEUE_NAME);
  }
}
