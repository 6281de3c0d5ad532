import { buildFestival } from '../test/builders';
import {
  buildDays,
  buildSet,
  FRIDAY,
  getFestivalInstant,
  SATURDAY,
  SUNDAY,
} from '../test/festivalBuilders';
import { listDates } from './dates';
import {
  getFestivalDate,
  getFestivalPhase,
  getOpeningDate,
  getVenueClockDifference,
  isAfterMidnight,
} from './festivalDays';

const festival = buildFestival();

test('lists every date of the festival', () => {
  expect(listDates(festival)).toEqual([FRIDAY, SATURDAY, SUNDAY]);
});

describe('getFestivalDate', () => {
  test.each([
    ['2027-05-22T01:30+09:00', FRIDAY],
    ['2027-05-22T05:59+09:00', FRIDAY],
    ['2027-05-22T06:00+09:00', SATURDAY],
    ['2027-05-24T01:00+09:00', SUNDAY],
  ])('puts %s in Seoul on %s', (instant, expected) => {
    setTimeZone('America/Los_Angeles');

    expect(getFestivalDate(instant, 'Asia/Seoul')).toBe(expected);
  });

  test('starts the day at 06:00 on the night that the clocks change', () => {
    expect(getFestivalDate('2027-03-28T06:00+02:00', 'Europe/Berlin')).toBe('2027-03-28');
  });
});

test.each([
  ['2027-05-21T23:59+09:00', false],
  ['2027-05-22T00:00+09:00', true],
])('isAfterMidnight of %s on Friday in Seoul is %s', (instant, expected) => {
  expect(isAfterMidnight(instant, FRIDAY, 'Asia/Seoul')).toBe(expected);
});

describe('getOpeningDate', () => {
  const days = buildDays([
    buildSet('Night Swim', '24:15-25:15'),
    buildSet('Sunrise', '29:00-31:00'),
    buildSet('Closer', '21:00-22:00', 'Stage A', SUNDAY),
  ]);

  test.each([
    ['the first day before the festival', getFestivalInstant('12:00', '2027-05-01'), FRIDAY],
    ['Friday at 00:40 on Saturday', getFestivalInstant('00:40', SATURDAY), FRIDAY],
    ['Friday while its last set runs past 06:00', getFestivalInstant('06:30', SATURDAY), FRIDAY],
    ['the next day with sets on a day without', getFestivalInstant('12:00', SATURDAY), SUNDAY],
    ['the running day after its last set', getFestivalInstant('23:00', SUNDAY), SUNDAY],
    ['the first day after the festival', getFestivalInstant('12:00', '2027-05-25'), FRIDAY],
  ])('returns %s', (_description, now, expected) => {
    expect(getOpeningDate(festival, days, 'UTC', now)).toBe(expected);
  });

  test('returns the running day of a festival without sets', () => {
    expect(getOpeningDate(festival, [], 'UTC', getFestivalInstant('12:00', SATURDAY))).toBe(
      SATURDAY,
    );
  });
});

test('finds no clock difference between zones with the same offset', () => {
  setTimeZone('Europe/Paris');

  expect(getVenueClockDifference(festival, 'Europe/Berlin')).toBe(0);
});

test.each([
  ['upcoming', '2027-05-21T05:59:00.000Z'],
  ['running', '2027-05-21T06:00:00.000Z'],
  ['running', '2027-05-24T01:00:00.000Z'],
  ['ended', '2027-05-24T06:00:00.000Z'],
])('a festival from 21 to 23 May is %s at %s', (expectedPhase, now) => {
  expect(getFestivalPhase(buildFestival(), 'UTC', now)).toBe(expectedPhase);
});
