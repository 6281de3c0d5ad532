import { buildPerformance, TEST_NOW, TEST_TODAY } from '../test/builders';
import {
  formatEventDates,
  formatFirstPrice,
  formatShowTimes,
  formatTicketSale,
  formatVenueClockNote,
} from './performances';

test('uses the UTC offset of the show’s date, not that of today', () => {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(new Date('2027-03-10T12:00:00Z'));
  const show = { startAt: '2027-04-03T18:00:00.000Z', endAt: '2027-04-03T20:00:00.000Z' };

  expect(formatShowTimes(show, '2027-03-10')).toBe('Sat 3 Apr · 20:00–22:00');
});

test('adds the end date to a show of 24 hours', () => {
  const show = { startAt: '2027-05-14T18:00:00.000Z', endAt: '2027-05-15T18:00:00.000Z' };

  expect(formatShowTimes(show, TEST_TODAY)).toBe('Fri 14 May, 18:00 – Sat 15 May, 18:00');
});

test('adds a distant year to a date range', () => {
  const dateRange = { startDate: '2029-05-21', endDate: '2029-05-23' };

  expect(formatEventDates(dateRange, TEST_TODAY)).toBe('21–23 May 2029');
});

test.each([
  ['2027-05-20T10:00:00.000Z', 'Sale opens 20 May, 10:00'],
  ['2027-05-14T18:46:00.000Z', 'Sale opens today, 18:46'],
  [TEST_NOW, 'On sale since today, 18:45'],
  ['2027-04-02T10:00:00.000Z', 'On sale since 2 Apr, 10:00'],
  [null, null],
])('formats a ticket sale at %s as %s', (ticketOpenAt, expectedText) => {
  expect(formatTicketSale(buildPerformance({ ticketOpenAt }), TEST_NOW)).toBe(expectedText);
});

test('notes a venue whose clock differs from the device’s', () => {
  expect(formatVenueClockNote(TEST_NOW, 'Asia/Seoul')).toBe(
    'In your time zone. The venue is 9 hr ahead.',
  );
});

test('has no note for another zone with the same offset', () => {
  setTimeZone('Europe/Paris');

  expect(formatVenueClockNote(TEST_NOW, 'Europe/Berlin')).toBeNull();
});

test('keeps the first of several prices', () => {
  expect(formatFirstPrice('$18 · $22 at the door')).toBe('$18');
});
