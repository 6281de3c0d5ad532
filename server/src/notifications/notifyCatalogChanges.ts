import type { PerformanceChange } from '../catalog/performanceSnapshots.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { announceNews, announceReleases } from './announcements.ts';
import { notifyPerformanceChanges } from './notifyPerformanceChanges.ts';

export interface CatalogChanges {
  performanceChanges: PerformanceChange[];
  albumIds: string[];
  newsIds: string[];
}

/** Inserts the notifications for `changes` in the transaction of `write`. */
export async function notifyCatalogChanges(
  write: CatalogWrite,
  changes: CatalogChanges,
): Promise<void> {
  if (changes.performanceChanges.length > 0) {
    await notifyPerformanceChanges(write, changes.performanceChanges);
  }
  if (changes.albumIds.length > 0) {
    await announceReleases(write);
  }
  if (changes.newsIds.length > 0) {
    await announceNews(write);
  }
}
