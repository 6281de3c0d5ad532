import { getLocalDate } from '../domain/dates';
import type { Album } from '../services/api/types';
import {
  formatDayMonth,
  formatMonth,
  formatMonthYear,
  formatRelativeDate,
  isTonight,
} from './dates';
import { joinDetails } from './text';

export const RELEASE_TYPE_LABELS: Record<Album['releaseType'], string> = {
  album: 'Album',
  ep: 'EP',
  single: 'Single',
};

const WEEK_GROUP_TITLES: Record<string, string> = {
  thisWeek: 'This week',
  lastWeek: 'Last week',
  nextWeek: 'Next week',
};

/** Returns the title of a `getReleaseGroup` result. */
export function formatReleaseGroup(group: string, today: string): string {
  const formatGroupMonth = group.startsWith(today.slice(0, 4)) ? formatMonth : formatMonthYear;
  return WEEK_GROUP_TITLES[group] ?? formatGroupMonth(`${group}-01`);
}

/** `EP · 12 May` */
export function formatReleaseLine(album: Album, today: string): string {
  return joinDetails(
    RELEASE_TYPE_LABELS[album.releaseType],
    formatRelativeDate(album.releaseDate, today, formatDayMonth),
  );
}

/** `Live tonight` or `Live 18 May` */
export function formatLiveLabel(startAt: string, today: string): string {
  if (isTonight(startAt, today)) {
    return 'Live tonight';
  }
  const startDate = getLocalDate(startAt);
  return startDate <= today ? 'Live today' : `Live ${formatDayMonth(startDate)}`;
}

/** `3:42` */
export function formatTrackLength(durationSeconds: number): string {
  return `${Math.floor(durationSeconds / 60)}:${String(durationSeconds % 60).padStart(2, '0')}`;
}
