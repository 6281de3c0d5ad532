import { TZDate } from '@date-fns/tz';
import { format, isSameDay } from 'date-fns';
import type { NotificationContent } from '../notifications/insertNotifications.ts';
import type { PushMessage } from './schemas.ts';

export type PushText = Pick<PushMessage, 'title' | 'body' | 'url'>;

const SUBJECT_PATHS = {
  performance: 'performances',
  festival: 'festivals',
  album: 'albums',
  news: 'news',
};
const DATE_TIME_FORMAT = 'EEE d MMM HH:mm';

function formatBody(notification: NotificationContent, timeZone: string): string {
  const { kind, body, startAt, previousStartAt } = notification;
  if (!startAt) {
    return body;
  }
  const start = new TZDate(startAt, timeZone);
  const startText = format(start, DATE_TIME_FORMAT);
  if (!previousStartAt) {
    return `${body} ${kind === 'cancelled' ? 'Was' : 'Starts'} ${startText}.`;
  }
  const previousStart = new TZDate(previousStartAt, timeZone);
  const previousFormat = isSameDay(start, previousStart) ? 'HH:mm' : DATE_TIME_FORMAT;
  return `${body} Now ${startText}, was ${format(previousStart, previousFormat)}.`;
}

/** Formats the latest `notification` of a subject, which supersedes `earlierCount` others. */
export function formatSubjectPush(
  notification: NotificationContent,
  earlierCount: number,
  deviceTimeZone: string | null,
): PushText {
  const body = formatBody(notification, deviceTimeZone ?? notification.timeZone);
  const noun = earlierCount === 1 ? 'update' : 'updates';
  return {
    title: notification.title,
    body: earlierCount > 0 ? `${body} Plus ${earlierCount} earlier ${noun}.` : body,
    url: `sidestage://${SUBJECT_PATHS[notification.subjectType]}/${notification.subjectId}`,
  };
}

/** Formats `notifications` of several subjects that count against the favorite `favoriteName`. */
export function formatSummaryPush(
  notifications: NotificationContent[],
  favoriteName = 'Your favorites',
): PushText {
  const hasShows = notifications.some(notification => notification.kind !== 'release');
  const hasReleases = notifications.some(notification => notification.kind === 'release');
  const nouns = [...(hasShows ? ['shows'] : []), ...(hasReleases ? ['releases'] : [])];
  return {
    title: favoriteName,
    body: `${notifications.length} new ${nouns.join(' and ')}.`,
    url: 'sidestage://updates',
  };
}
