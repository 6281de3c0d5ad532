import { startOfHour, subDays } from 'date-fns';
import type { SyncWindow } from './schemas.ts';

const ENDED_EVENT_DAYS = 7;
const ALBUM_DAYS = 120;
const NEWS_DAYS = 60;

/** The window has lower bounds only, so time removes rows and never adds any. */
export function getSyncWindow(now: Date): SyncWindow {
  const currentHour = startOfHour(now);
  return {
    minEndAt: subDays(currentHour, ENDED_EVENT_DAYS).toISOString(),
    minReleaseDate: subDays(currentHour, ALBUM_DAYS).toISOString().slice(0, 10),
    minPublishedAt: subDays(currentHour, NEWS_DAYS).toISOString(),
  };
}
