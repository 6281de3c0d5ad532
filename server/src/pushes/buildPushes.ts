import { randomUUID } from 'node:crypto';
import { groupBy, sortBy } from 'es-toolkit';
import type { users } from '../accounts/tables.ts';
import type { devices } from '../devices/tables.ts';
import type { notifications } from '../notifications/tables.ts';
import { formatSubjectPush, formatSummaryPush, type PushText } from './formatPush.ts';

export type DueNotification = typeof notifications.$inferSelect & {
  /** Whether it announces a show that the member has since been told is moved or cancelled. */
  isSuperseded: boolean;
};

export type PushDevice = Pick<
  typeof devices.$inferSelect,
  'id' | 'userId' | 'platform' | 'timeZone'
> &
  Pick<typeof users.$inferSelect, 'pushOptIn' | 'newsOptIn'>;

export interface NewPush extends PushText {
  id: string;
  deviceId: string;
  platform: PushDevice['platform'];
  throttleEntityId: string;
}

function isOptedIn(device: PushDevice, notification: DueNotification): boolean {
  return notification.kind === 'news' ? device.newsOptIn : device.pushOptIn;
}

/** An announcement can become obsolete while it is deferred. A change is always pushed. */
function isObsolete(notification: DueNotification, visibleTitles: Map<string, string>): boolean {
  const isAnnouncement = ['new_show', 'release', 'news'].includes(notification.kind);
  return (
    isAnnouncement && (notification.isSuperseded || !visibleTitles.has(notification.subjectId))
  );
}

/**
 * Returns one push for each entity that `dueNotifications` count against. `visibleTitles` holds
 * the titles, by id, of the entities that are still public.
 */
export function buildPushes(
  device: PushDevice,
  dueNotifications: DueNotification[],
  visibleTitles: Map<string, string>,
): NewPush[] {
  const currentNotifications = dueNotifications.filter(
    notification => isOptedIn(device, notification) && !isObsolete(notification, visibleTitles),
  );
  const groups = groupBy(currentNotifications, notification => notification.throttleEntityId);

  return Object.entries(groups).map(([throttleEntityId, group]) => {
    const latest = sortBy(group, ['createdAt']).at(-1);
    const text =
      latest && group.every(notification => notification.subjectId === latest.subjectId)
        ? formatSubjectPush(latest, group.length - 1, device.timeZone)
        : formatSummaryPush(group, visibleTitles.get(throttleEntityId));
    const { id: deviceId, platform } = device;
    return { ...text, id: randomUUID(), deviceId, platform, throttleEntityId };
  });
}
