import CalendarEvents from 'react-native-calendar-events';
import { deviceCalendar } from './deviceCalendar';

jest.mock('react-native-calendar-events');

const event = {
  title: 'Paper Harbor',
  startAt: '2027-05-21T19:00:00.000Z',
  endAt: '2027-05-21T19:40:00.000Z',
  location: 'Stage A',
  notes: 'Low Sun Festival',
};
const expectedDetails = {
  startDate: event.startAt,
  endDate: event.endAt,
  location: event.location,
  notes: event.notes,
  description: event.notes,
};
const readOnlyCalendar = { id: 'holidays', isPrimary: true, allowsModifications: false };
const sharedCalendar = { id: 'shared', isPrimary: false, allowsModifications: true };
const primaryCalendar = { id: 'primary', isPrimary: true, allowsModifications: true };

beforeEach(() => {
  CalendarEvents.findCalendars.mockResolvedValue([
    readOnlyCalendar,
    sharedCalendar,
    primaryCalendar,
  ]);
  CalendarEvents.findEventById.mockImplementation(async id => (id === 'existing' ? { id } : null));
  CalendarEvents.saveEvent.mockResolvedValue('new');
});

test.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('maps the permission status %s to %s', async (status, expectedResult) => {
  CalendarEvents.requestPermissions.mockResolvedValue(status);

  expect(await deviceCalendar.requestPermission()).toBe(expectedResult);
});

test.each([
  ['creates an event in the writable primary calendar', undefined, { calendarId: 'primary' }],
  ['updates an event that still exists', 'existing', { id: 'existing' }],
  ['recreates an event that the user deleted', 'deleted', { calendarId: 'primary' }],
])('%s', async (_case, eventId, expectedDestination) => {
  await deviceCalendar.saveEvent(event, eventId);

  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Paper Harbor', {
    ...expectedDetails,
    ...expectedDestination,
  });
});

test('uses any writable calendar when no primary one is writable', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([readOnlyCalendar, sharedCalendar]);

  await deviceCalendar.saveEvent(event);

  expect(CalendarEvents.saveEvent.mock.calls[0][1].calendarId).toBe('shared');
});

test('rejects when no calendar is writable', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([readOnlyCalendar]);

  await expect(deviceCalendar.saveEvent(event)).rejects.toThrow('allowsModifications');
});

test('removes only events that still exist', async () => {
  await deviceCalendar.removeEvent('deleted');
  await deviceCalendar.removeEvent('existing');

  expect(CalendarEvents.removeEvent.mock.calls).toEqual([['existing']]);
});
