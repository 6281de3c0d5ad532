import { expect, test } from 'vitest';
import { parseTimes } from './parseTime.ts';

function parseHours(startCell, endCell = '') {
  const { start, end } = parseTimes(startCell, endCell);
  return [start.minutes / 60, end && end.minutes / 60];
}

test.each([
  ['19:30', 19.5],
  ['19.30', 19.5],
  ['19h30', 19.5],
  ['1930', 19.5],
  ['19:30:00', 19.5],
  ['１９：３０', 19.5],
  ['7:30 PM', 19.5],
  ['7.30 p.m.', 19.5],
  ['7pm', 19],
  ['12am', 0],
  ['12:30pm', 12.5],
  ['Noon', 12],
  ['25:30', 25.5],
])('reads the time %s', (text, hours) => {
  expect(parseHours(text)).toEqual([hours, null]);
});

test.each([
  ['19:30-20:15', [19.5, 20.25]],
  ['19:30 – 20:15', [19.5, 20.25]],
  ['19:30~20:15', [19.5, 20.25]],
  ['11pm to midnight', [23, 0]],
  ['19:30 -', [19.5, null]],
  ['23:00 - late', [23, null]],
])('reads the range %s', (text, hours) => {
  expect(parseHours(text)).toEqual(hours);
});

test.each([
  ['7:30-8:15pm', [19.5, 20.25]],
  ['11:30-12:30pm', [11.5, 12.5]],
  ['11-1am', [23, 1]],
  ['7pm-8:15', [19, 20.25]],
  ['11pm-1', [23, 1]],
])('completes the missing AM or PM in %s', (text, hours) => {
  expect(parseHours(text)).toEqual(hours);
});

test.each([
  ['2027/05/21 19:30', '2027/05/21'],
  ['2027-05-21T19:30:00', '2027-05-21'],
  ['21-05-2027 19:30-20:15', '21-05-2027'],
  ['Fri 21 May 7:30 PM', 'Fri 21 May'],
])('separates the day from the time in %s', (text, dayText) => {
  expect(parseTimes(text, '').start).toEqual({ dayText, minutes: 19.5 * 60 });
});

test.each(['dusk', '7', '19.3', '19:60', '31:00', '19:30 AM', '0.8125', '21 May 2027'])(
  'refuses the time %s',
  text => {
    expect(() => parseTimes(text, '')).toThrow(`We can’t read the time “${text}”`);
  },
);

test('refuses a range that contradicts the end cell', () => {
  expect(() => parseTimes('19:30-20:15', '21:00')).toThrow('two end times');
});
