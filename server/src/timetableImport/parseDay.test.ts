import { expect, test } from 'vitest';
import { parseDay } from './parseDay.ts';

const WEEKEND = { startDate: '2027-05-21', endDate: '2027-05-23' };
const EIGHT_DAYS = { startDate: '2027-05-21', endDate: '2027-05-28' };

test.each([
  'Friday',
  'FRI',
  'Fri.',
  'Ｆｒｉｄａｙ',
  '2027-05-21',
  '2027/05/21',
  '2027-05-21 00:00:00',
  '21 May',
  'Friday 21st May',
  'Fri, May 21, 2027',
  '21-May-27',
  '21/05/2027',
  '5/21/27',
  '21.05.2027',
])('reads %s', text => {
  expect(parseDay(text, WEEKEND)).toBe('2027-05-21');
});

test.each(['2027-05-06', '2027-06-05'])('reads 05/06/2027 as %s for a festival then', date => {
  expect(parseDay('05/06/2027', { startDate: date, endDate: date })).toBe(date);
});

test('refuses a date with two readings within the festival', () => {
  expect(() => parseDay('05/06/2027', { startDate: '2027-05-01', endDate: '2027-06-30' })).toThrow(
    '“05/06/2027” could mean 2027-06-05 or 2027-05-06',
  );
});

test('refuses a weekday that occurs twice', () => {
  expect(() => parseDay('Friday', EIGHT_DAYS)).toThrow(
    '“Friday” could mean 2027-05-21 or 2027-05-28',
  );
});

test('reads a weekday that occurs once in a long festival', () => {
  expect(parseDay('Thurs', EIGHT_DAYS)).toBe('2027-05-27');
});

test('finds the year of a date after New Year', () => {
  expect(parseDay('1 Jan', { startDate: '2027-12-30', endDate: '2028-01-01' })).toBe('2028-01-01');
});

test.each([
  ['Monday', '“Monday” is outside the festival (Fri 21 May 2027 to Sun 23 May 2027)'],
  ['05/06/2027', '“05/06/2027” is outside the festival'],
  ['21 May 2026', '“21 May 2026” is outside the festival'],
  ['Saturday 21 May', 'The weekday and the date in “Saturday 21 May” don’t agree'],
  ['2027-05-32', 'We can’t read the day “2027-05-32”'],
  ['Opening', 'Write it like Friday, 21 May or 2027-05-21'],
])('refuses %s', (text, message) => {
  expect(() => parseDay(text, WEEKEND)).toThrow(message);
});
