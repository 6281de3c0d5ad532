import { uniqBy } from 'es-toolkit';
import { getLocalDate } from '../domain/dates';
import type { TargetChange } from '../domain/reconcileTargets';
import { getFireAt, isReminderMissed } from '../domain/reminders';
import type { ScheduleTarget } from '../domain/scheduleTargets';
import { formatTime, formatTimeRange, formatWeekdayDayMonth } from './dates';

interface NoticeText {
  title: string;
  message: string;
}

function getSubject({ scope, target }: TargetChange): { id: string; name: string } {
  const { festival } = target;
  if (!festival || scope === 'target') {
    return { id: target.id, name: target.title };
  }
  return scope === 'festival'
    ? festival
    : {
        id: target.performanceId,
        name: `${festival.name} on ${formatWeekdayDayMonth(festival.date)}`,
      };
}

/** The time of `target`, with its day and stage unless they equal those of `baseline`. */
function formatSchedule(target: ScheduleTarget, baseline?: ScheduleTarget): string {
  const date = getLocalDate(target.startAt);
  const isSameDate = baseline && date === getLocalDate(baseline.startAt);
  const day = isSameDate ? '' : `${formatWeekdayDayMonth(date)}, `;
  const time = target.lineupSlotId ? formatTimeRange(target) : formatTime(target.startAt);
  const stage = target.stage && target.stage !== baseline?.stage ? `, ${target.stage}` : '';
  return day + time + stage;
}

function describeMove({ previousTarget, target }: TargetChange, now: string): NoticeText {
  const sentences = [
    `Now ${formatSchedule(target)} (was ${formatSchedule(previousTarget, target)}).`,
  ];
  if (isReminderMissed(previousTarget, target, now)) {
    sentences.push('That’s too soon for your reminder.');
  } else if (target.leadMin && target.startAt !== previousTarget.startAt) {
    const fireAt = getFireAt(target, target.leadMin);
    if (fireAt > now) {
      sentences.push(`Your reminder moved to ${formatTime(fireAt)}.`);
    }
  }
  return { title: `${target.title} has moved`, message: sentences.join(' ') };
}

function describeChange(change: TargetChange, now: string): NoticeText {
  const { name } = getSubject(change);
  const isSingleTarget = change.scope === 'target';
  switch (change.kind) {
    case 'moved':
      return describeMove(change, now);
    case 'cancelled':
      return {
        title: `${name} is cancelled`,
        message: `We removed your ${isSingleTarget ? 'reminder' : 'reminders for that day'}.`,
      };
    case 'uncancelled':
      return { title: `${name} is back on`, message: 'Set a reminder again if you’re going.' };
    case 'unlisted':
      if (isSingleTarget && change.target.lineupSlotId) {
        return {
          title: `${name} is off the lineup`,
          message: `The set is no longer in your timetable. It was ${formatSchedule(change.target)}.`,
        };
      }
      return {
        title: `${name} is no longer listed`,
        message: `If it returns, so will your ${isSingleTarget ? 'reminder' : 'picks and reminders'}.`,
      };
    case 'relisted':
      return { title: `${name} is listed again`, message: 'Your plans for it are back.' };
  }
}

/** Returns one notice for each subject of `changes`, so a whole festival is announced once. */
export function describeTargetChanges(
  changes: TargetChange[],
  now: string,
): (NoticeText & { id: string })[] {
  // A subject's last change, such as its move after being listed again, is the most specific.
  return uniqBy([...changes].reverse(), change => getSubject(change).id).map(change => ({
    id: `schedule:${getSubject(change).id}`,
    ...describeChange(change, now),
  }));
}
