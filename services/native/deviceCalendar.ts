import CalendarEvents from 'react-native-calendar-events';
import type { DeviceCalendar } from '../deviceCalendar';

/** Without a `calendarId`, Android writes to calendar 1, which can be read-only or missing. */
async function findWritableCalendarId(): Promise<string> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(calendar => calendar.allowsModifications);
  const calendar = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
  if (!calendar) {
    throw new Error('The device has no calendar with allowsModifications');
  }
  return calendar.id;
}

async function hasEvent(eventId: string): Promise<boolean> {
  return (await CalendarEvents.findEventById(eventId)) !== null;
}

export const deviceCalendar: DeviceCalendar = {
  requestPermission: async () => (await CalendarEvents.requestPermissions()) === 'authorized',

  async saveEvent({ title, startAt, endAt, location, notes }, eventId) {
    // Updating a deleted event reports success and writes nothing.
    const destination =
      eventId && (await hasEvent(eventId))
        ? { id: eventId }
        : { calendarId: await findWritableCalendarId() };
    return CalendarEvents.saveEvent(title, {
      ...destination,
      startDate: startAt,
      endDate: endAt,
      location,
      // iOS reads `notes` and Android reads `description`.
      notes,
      description: notes,
    });
  },

  async removeEvent(eventId) {
    if (await hasEvent(eventId)) {
      await CalendarEvents.removeEvent(eventId);
    }
  },
};
