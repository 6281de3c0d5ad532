import { buildUpdate, TEST_NOW, TEST_TODAY } from '../test/builders';
import { formatUnreadCount, formatUpdateAge, formatUpdateTime } from './updates';

test.each([
  ['a time change', {}, 'Tonight · Now 20:30, was 19:30'],
  [
    'a day change',
    { startAt: '2027-05-15T20:30:00.000Z' },
    'Now Sat 15 May at 20:30, was Fri 14 May at 19:30',
  ],
  [
    'a move to a distant year',
    { startAt: '2028-05-12T19:30:00.000Z' },
    'Now 12 May 2028 at 19:30, was Fri 14 May at 19:30',
  ],
  ['a cancellation', { kind: 'cancelled', previousStartAt: null }, 'Was Fri 14 May at 20:30'],
  ['a new show', { kind: 'new_show', previousStartAt: null }, 'Tonight · 20:30'],
  ['a release', { kind: 'release', startAt: null, previousStartAt: null }, null],
])('formats the time of %s', (_title, fields, expectedText) => {
  expect(formatUpdateTime(buildUpdate(fields), TEST_TODAY)).toBe(expectedText);
});

test('gives both dates when a change crosses midnight in the device’s zone', () => {
  setTimeZone('Asia/Dubai');

  expect(formatUpdateTime(buildUpdate(), TEST_TODAY)).toBe(
    'Now Sat 15 May at 00:30, was Fri 14 May at 23:30',
  );
});

test.each([
  ['2027-05-14T18:47:00.000Z', 'Just now'],
  ['2027-05-14T17:46:00.000Z', '59 min ago'],
  ['2027-05-14T15:00:00.000Z', '3 hr ago'],
  ['2027-05-13T23:00:00.000Z', '1 day ago'],
  ['2027-05-02T12:00:00.000Z', '12 days ago'],
])('formats the age of an update created at %s as "%s"', (createdAt, expectedText) => {
  expect(formatUpdateAge(createdAt, TEST_NOW)).toBe(expectedText);
});

test('caps the unread count at 99', () => {
  expect(formatUnreadCount(100)).toBe('99+ unread');
});
