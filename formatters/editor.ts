import { compact } from 'es-toolkit';
import { getLocalDate } from '../domain/dates';
import type { EntityCounts, EntitySummary } from '../domain/editor/types';
import { getTimeOfDay, getWallClock, isTimeZoneSupported } from '../domain/editor/wallClock';
import type { TimeRange } from '../domain/performances';
import type { ApiSchemas, EntityType } from '../services/api/types';
import { formatFullDate, formatTime, formatWeekday, formatWeekdayDayMonth } from './dates';
import { formatCount, joinDetails } from './text';

const MAX_LISTED_NAME_COUNT = 12;

export const ENTITY_NOUNS: Record<EntityType, { singular: string; plural: string }> = {
  artist: { singular: 'artist', plural: 'artists' },
  venue: { singular: 'venue', plural: 'venues' },
  album: { singular: 'album', plural: 'albums' },
  performance: { singular: 'show', plural: 'shows' },
  festival: { singular: 'festival', plural: 'festivals' },
  setlist: { singular: 'setlist', plural: 'setlists' },
  news: { singular: 'article', plural: 'news' },
};

/** Formats a `WallClock.time` in the device's locale. */
export function formatTimeOfDay(time: string): string {
  return formatTime(getTimeOfDay(time).toISOString());
}

/** `Fri 14 May 2027` */
export function formatWeekdayFullDate(date: string): string {
  return `${formatWeekday(date)} ${formatFullDate(date)}`;
}

/** `Fri 14 May 2027 · 19:30` */
export function formatZonedDateTime(instant: string, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  return joinDetails(formatWeekdayFullDate(date), formatTimeOfDay(time));
}

/** `Fri 14 May · 19:30–20:15` */
export function formatZonedTimeRange({ startAt, endAt }: TimeRange, timeZone: string): string {
  const start = getWallClock(startAt, timeZone);
  const end = getWallClock(endAt, timeZone);
  return joinDetails(
    formatWeekdayDayMonth(start.date),
    `${formatTimeOfDay(start.time)}–${formatTimeOfDay(end.time)}`,
  );
}

/** A show's start at its venue, or the date of a release, festival or news item. */
export function formatSummaryDate({ startAt, startDate, timeZone }: EntitySummary): string | null {
  if (startAt && timeZone) {
    return formatZonedDateTime(startAt, timeZone);
  }
  const date = startAt ? getLocalDate(startAt) : startDate;
  return date && formatFullDate(date);
}

/** `12 albums · 2 drafts` */
export function formatEntityCounts({ entityType, totalCount, draftCount }: EntityCounts): string {
  return totalCount === 0
    ? 'None yet'
    : joinDetails(
        formatCount(totalCount, ENTITY_NOUNS[entityType].singular),
        draftCount > 0 && formatCount(draftCount, 'draft'),
      );
}

/** Says what fans cannot see of a published entity. Null if they see all of it, or it is a draft. */
export function formatHiddenReason(summary: EntitySummary): string | null {
  const { published, hiddenBy, draftPartCount } = summary;
  if (!published) {
    return null;
  }
  if (hiddenBy.length > 0) {
    const drafts = hiddenBy.map(
      draft => `the draft ${ENTITY_NOUNS[draft.entityType].singular} “${draft.title}”`,
    );
    return `Hidden by ${drafts.join(' and ')}`;
  }
  return draftPartCount > 0 ? `Partly hidden by ${formatCount(draftPartCount, 'draft')}` : null;
}

/** Warns that `reference` hides whatever depends on it. Null if it is visible. */
export function formatReferenceWarning(reference: EntitySummary): string | null {
  const draft = reference.published ? reference.hiddenBy[0] : reference;
  return draft ? `Fans can’t see this while “${draft.title}” is a draft.` : null;
}

export function formatTimeZoneNote(timeZone: string): string {
  const zoneName = timeZone.replaceAll('_', ' ');
  return isTimeZoneSupported(timeZone)
    ? `Times are in ${zoneName}.`
    : `Times are in this phone’s time zone, because it doesn’t know ${zoneName}.`;
}

/** `Ada Fern, Paper Harbor and 140 more` */
export function formatNameList(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
}

export function formatMemberCounts({
  ticketHolderCount,
  pickerCount,
}: ApiSchemas['MemberCounts']): string {
  const formatSubject = (count: number): string =>
    `${formatCount(count, 'member')} ${count === 1 ? 'has' : 'have'}`;
  const sentences = compact([
    ticketHolderCount > 0 && `${formatSubject(ticketHolderCount)} a ticket for it.`,
    pickerCount > 0 && `${formatSubject(pickerCount)} picked a set from it.`,
  ]);
  return sentences.join(' ') || 'No member has a ticket or a pick for it.';
}
