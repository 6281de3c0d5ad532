import type { DeviceCalendar } from '../../services/deviceCalendar';
import type { FakeDevice, FakeDeviceState } from './fakeDevice';
import { wrapInPromise } from './wrapInPromise';

export function createFakeCalendar(device: FakeDevice): DeviceCalendar {
  function getOtherEvents(eventId: string): FakeDeviceState['calendarEvents'] {
    return device.getState().calendarEvents.filter(event => event.id !== eventId);
  }

  return {
    requestPermission: wrapInPromise(() => device.getState().isCalendarAllowed),
    saveEvent: wrapInPromise((event, eventId) => {
      const id = eventId ?? crypto.randomUUID();
      device.setState({ calendarEvents: [...getOtherEvents(id), { ...event, id }] });
      return id;
    }),
    removeEvent: wrapInPromise(eventId =>
      device.setState({ calendarEvents: getOtherEvents(eventId) }),
    ),
  };
}
