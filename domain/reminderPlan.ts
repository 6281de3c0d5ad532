import { differenceBy, sortBy } from 'es-toolkit';
import type { ScheduledNotification } from '../services/reminderScheduler';
import { isReminderPending, listReminders, type Reminder, type TrackedTarget } from './reminders';
import { getStageMove, type StageMove } from './timetable';

/** Android's limit on pending notifications. That of iOS is 64. */
export const MAX_SCHEDULED_COUNT = 50;

export interface PlannedReminder extends Reminder {
  /** From the previous pick of the same festival day. */
  stageMove: StageMove | null;
}

interface ReminderPlan {
  /** The earliest pending reminders, as many as the system can hold. */
  reminders: PlannedReminder[];
  obsoleteNotificationIds: string[];
}

function findStageMove(reminder: Reminder, targets: TrackedTarget[]): StageMove | null {
  const dayPicks = sortBy(
    targets.filter(
      ({ lineupSlotId, performanceId, suspendedScope }) =>
        lineupSlotId && performanceId === reminder.performanceId && !suspendedScope,
    ),
    ['startAt', 'endAt', 'id'],
  );
  const previousPick = dayPicks[dayPicks.findIndex(pick => pick.id === reminder.id) - 1];
  return previousPick ? getStageMove(previousPick, reminder) : null;
}

/** Returns what the system should hold at `now`. A notification has the id of its target. */
export function planReminders(
  targets: TrackedTarget[],
  scheduledNotifications: Pick<ScheduledNotification, 'id' | 'fireAt'>[],
  now: string,
): ReminderPlan {
  const reminders = listReminders(targets);
  // The system can deliver late, so a due notification stays scheduled until its target ends.
  const undeliveredReminders = reminders.filter(
    ({ id, fireAt, endAt }) =>
      fireAt <= now &&
      now < endAt &&
      scheduledNotifications.some(scheduled => scheduled.id === id && scheduled.fireAt === fireAt),
  );
  const plannedReminders = reminders
    .filter(reminder => isReminderPending(reminder, now))
    .slice(0, MAX_SCHEDULED_COUNT - undeliveredReminders.length);
  const obsoleteNotifications = differenceBy(
    scheduledNotifications,
    [...undeliveredReminders, ...plannedReminders],
    ({ id }) => id,
  );

  return {
    reminders: plannedReminders.map(reminder => ({
      ...reminder,
      stageMove: findStageMove(reminder, targets),
    })),
    obsoleteNotificationIds: obsoleteNotifications.map(({ id }) => id),
  };
}
