import { differenceInMinutes } from 'date-fns';
import { countDaysBetween, getLocalDate } from '../domain/dates';
import type { Update } from '../domain/updates';
import { formatAbsoluteDay, formatEventDay, formatTime } from './dates';
import { formatCount, joinDetails } from './text';

const MAX_SHOWN_UNREAD_COUNT = 99;

function formatDayAtTime(instant: string, today: string): string {
  return `${formatAbsoluteDay(instant, today)} at ${formatTime(instant)}`;
}

/** `Tonight · Now 20:30, was 19:30`, on the device's clock. Null for an update without a time. */
export function formatUpdateTime(
  { kind, startAt, previousStartAt }: Update,
  today: string,
): string | null {
  if (!startAt) {
    return null;
  }
  if (kind === 'cancelled') {
    return `Was ${formatDayAtTime(startAt, today)}`;
  }
  if (previousStartAt && getLocalDate(previousStartAt) !== getLocalDate(startAt)) {
    return `Now ${formatDayAtTime(startAt, today)}, was ${formatDayAtTime(previousStartAt, today)}`;
  }
  const time = formatTime(startAt);
  return joinDetails(
    formatEventDay(startAt, today),
    previousStartAt ? `Now ${time}, was ${formatTime(previousStartAt)}` : time,
  );
}

/** `Just now`, `5 min ago`, `3 hr ago` or `2 days ago`. A date would read as the show's. */
export function formatUpdateAge(createdAt: string, now: string): string {
  const ageMinutes = differenceInMinutes(now, createdAt);
  if (ageMinutes < 60) {
    return ageMinutes < 1 ? 'Just now' : `${ageMinutes} min ago`;
  }
  const ageDays = countDaysBetween(getLocalDate(createdAt), getLocalDate(now));
  return ageDays === 0
    ? `${Math.floor(ageMinutes / 60)} hr ago`
    : `${formatCount(ageDays, 'day')} ago`;
}

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > MAX_SHOWN_UNREAD_COUNT
    ? `${MAX_SHOWN_UNREAD_COUNT}+ unread`
    : `${unreadCount} unread`;
}
