import type { DeviceCalendar } from '../../services/deviceCalendar';
import type { FakeDevice, FakeDeviceState } from './fakeDevice';
import { toAsync } from './fakeSystem';

export function createFakeCalendar(device: FakeDevice): DeviceCalendar {
  function getOtherEvents(eventId: string): FakeDeviceState['calendarEvents'] {
    return device.getState().calendarEvents.filter(event => event.id !== eventId);
  }

  return {
    requestPermission: toAsync(() => device.getState().isCalendarAllowed),
    saveEvent: toAsync((event, eventId) => {
      const id = eventId ?? crypto.randomUUID();
      device.setState({ calendarEvents: [...getOtherEvents(id), { ...event, id }] });
      return id;
    }),
    removeEvent: toAsync(eventId => device.setState({ calendarEvents: getOtherEvents(eventId) })),
  };
}
