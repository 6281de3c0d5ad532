import { sql } from 'drizzle-orm';
import { at, sortBy, uniq } from 'es-toolkit';
import type { Database } from '../database/connectDatabase.ts';
import { describeNewShow, describeSlotChanges, type ChangeDescription } from './describeChanges.ts';
import type { NotificationEvent } from './insertNotifications.ts';
import type { ShowChange, SlotChange } from './loadShowChanges.ts';

type SlotAudience = { changeIndexes: number[]; favoriteId: string | null; userIds: string[] };

/** Groups members by the `changes` whose artist they favorited or whose slot they picked. */
async function findSlotAudiences(
  database: Database,
  changes: SlotChange[],
): Promise<SlotAudience[]> {
  const artistIds = changes.map(change => change.slot.artistId);
  const slotIds = changes.map(change => change.previousSlot.id);
  const { rows } = await database.execute<SlotAudience>(sql`
    with changes as (
      select artist_id, slot_id, ordinality::integer - 1 as index
      from unnest(${sql.param(artistIds)}::uuid[], ${sql.param(slotIds)}::uuid[])
        with ordinality as changes (artist_id, slot_id)
    ), matches as (
      select user_id, index, target_id from changes join favorites on target_id = artist_id
      union all select user_id, index, null from changes join picks on lineup_slot_id = slot_id
    ), members as (
      select user_id, array_agg(distinct index order by index) as "changeIndexes",
        min(target_id::text) as "favoriteId"
      from matches group by user_id
    )
    select "changeIndexes", "favoriteId", json_agg(user_id) as "userIds"
    from members group by "changeIndexes", "favoriteId"`);
  return rows;
}

/** `changes` are a new show if each one adds a slot to one of `newDays`. */
function describeTimetableChanges(changes: SlotChange[], newDays: ShowChange[]): ChangeDescription {
  const [firstNewDay] = newDays;
  const newDayIds = newDays.map(day => day.current.id);
  const isNewShow = changes.every(
    ({ type, slot }) => type === 'added' && newDayIds.includes(slot.performanceId),
  );
  if (!firstNewDay || !isNewShow) {
    return describeSlotChanges(changes);
  }
  const { startAt } = changes[0]?.slot ?? firstNewDay.current;
  return describeNewShow(firstNewDay.venueName, changes, startAt);
}

/**
 * Returns the events for the new days and changed slots among `days` of one festival; none for a
 * show outside a festival. A member who follows a changed act or slot hears only of those. Other
 * followers of an affected day or its venue hear of all changes.
 */
export async function buildTimetableEvents(
  database: Database,
  days: ShowChange[],
): Promise<NotificationEvent[]> {
  const changedDays = sortBy(
    days.filter(day => !day.previous || day.slotChanges.length > 0),
    [day => day.current.startAt],
  );
  const [firstDay] = changedDays;
  if (!firstDay?.festival) {
    return [];
  }
  const subject = {
    title: firstDay.festival.name,
    subjectType: 'festival',
    subjectId: firstDay.festival.id,
    imageUrl: firstDay.imageUrl,
    timeZone: firstDay.timeZone,
  } as const;
  const newDays = changedDays.filter(day => !day.previous);
  const changes = changedDays.flatMap(day => day.slotChanges);

  const audiences = await findSlotAudiences(database, changes);
  const slotEvents = audiences.map(({ changeIndexes, ...audience }) => ({
    ...subject,
    ...describeTimetableChanges(at(changes, changeIndexes), newDays),
    ...audience,
  }));
  const followedIds = uniq([
    ...changedDays.flatMap(({ current }) => [current.id, current.venueId]),
    ...changes.map(change => change.previousSlot.performanceId),
  ]);
  return [
    ...slotEvents,
    { ...subject, ...describeTimetableChanges(changes, newDays), followedIds },
  ];
}
