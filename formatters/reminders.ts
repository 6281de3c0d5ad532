import { getLocalDate } from '../domain/dates';
import type { PlannedReminder } from '../domain/reminderPlan';
import { getTargetUrl, type ScheduleTarget } from '../domain/scheduleTargets';
import type { LeadMin } from '../services/api/types';
import type {
  DeniedReminderPermission,
  ScheduledNotification,
} from '../services/reminderScheduler';
import { formatTime, formatWeekdayDayMonth } from './dates';
import { joinDetails } from './text';
import { formatStageMove } from './timetable';

export const PERMISSION_EXPLANATIONS: Record<
  DeniedReminderPermission,
  Record<'title' | 'message', string>
> = {
  notificationsDenied: {
    title: 'Notifications are off',
    message: 'Reminders can’t reach you until you allow notifications for Sidestage.',
  },
  exactAlarmsDenied: {
    title: 'Reminders may be late',
    message: 'Allow “Alarms & reminders” for Sidestage, or they can arrive up to an hour late.',
  },
};

export function formatLeadTime(leadMin: LeadMin): string {
  return `${leadMin} minutes before`;
}

/** `at 19:30` for an `instant` on `today`, else `on Fri 21 May at 19:30`. */
export function formatAtTime(instant: string, today: string): string {
  const date = getLocalDate(instant);
  const time = `at ${formatTime(instant)}`;
  return date === today ? time : `on ${formatWeekdayDayMonth(date)} ${time}`;
}

/** A slot's stage and festival, or a performance's venue. */
export function formatTargetLocation(target: ScheduleTarget): string {
  return target.lineupSlotId
    ? joinDetails(target.stage, target.festival?.name)
    : joinDetails(target.venue?.name);
}

/** The text has the clock time and no countdown, because the system can deliver it late. */
export function buildReminderNotification(reminder: PlannedReminder): ScheduledNotification {
  const { id, fireAt, title, startAt, stageMove, festival } = reminder;
  return {
    id,
    fireAt,
    title: `${title} starts at ${formatTime(startAt)}`,
    body: stageMove
      ? joinDetails(formatStageMove(stageMove), festival?.name)
      : formatTargetLocation(reminder),
    url: getTargetUrl(reminder),
  };
}
