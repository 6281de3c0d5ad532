import type { DeviceCalendar } from '../../services/deviceCalendar';
import type { FakeDevice } from './fakeDevice';
import { toAsync } from './fakeSystem';

export function createFakeCalendar(device: FakeDevice): DeviceCalendar {
  return {
    requestPermission: toAsync(() => device.getState().isCalendarAllowed),
    saveEvent: toAsync((event, eventId) => {
      const id = eventId ?? crypto.randomUUID();
      const otherEvents = device
        .getState()
        .calendarEvents.filter(savedEvent => savedEvent.id !== id);
      device.setState({ calendarEvents: [...otherEvents, { ...event, id }] });
      return id;
    }),
  };
}
