import { compact, groupBy, partition } from 'es-toolkit';
import type { PerformanceChange } from '../catalog/performanceSnapshots.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { buildTimetableEvents } from './buildTimetableEvents.ts';
import { describeShowChange } from './describeChanges.ts';
import { insertNotifications, type NotificationEvent } from './insertNotifications.ts';
import { loadShowChanges, type ShowChange } from './loadShowChanges.ts';

/** Returns the event for everyone who follows the show, its venue, or any of its acts or slots. */
function buildShowEvent(change: ShowChange): NotificationEvent | null {
  const description = describeShowChange(change);
  if (!description) {
    return null;
  }
  const { previous, current, imageUrl, timeZone } = change;
  const slots = [...(previous?.lineup ?? []), ...current.lineup];
  return {
    ...description,
    title: current.title,
    subjectType: 'performance',
    subjectId: current.id,
    imageUrl,
    timeZone,
    followedIds: [current.id, current.venueId, ...slots.flatMap(slot => [slot.id, slot.artistId])],
  };
}

function involvesCancellation({ previous, current }: ShowChange): boolean {
  return previous?.status === 'cancelled' || current.status === 'cancelled';
}

/** `changes` holds one show, or the changed days of one festival. */
async function buildEvents(
  database: Database,
  changes: ShowChange[],
): Promise<NotificationEvent[]> {
  const [cancellations, otherChanges] = partition(changes, involvesCancellation);
  const timetableEvents = await buildTimetableEvents(database, otherChanges);
  const remainingChanges = timetableEvents.length > 0 ? cancellations : changes;
  return [...timetableEvents, ...compact(remainingChanges.map(buildShowEvent))];
}

export async function notifyPerformanceChanges(
  write: CatalogWrite,
  performanceChanges: PerformanceChange[],
): Promise<void> {
  const changeGroups = groupBy(
    await loadShowChanges(write, performanceChanges),
    ({ current }) => current.festivalId ?? current.id,
  );
  const eventGroups: NotificationEvent[][] = [];
  for (const changes of Object.values(changeGroups)) {
    eventGroups.push(await buildEvents(write.transaction, changes));
  }
  await insertNotifications(write, eventGroups.flat());
}
