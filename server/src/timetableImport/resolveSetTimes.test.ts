import { describe, expect, test } from 'vitest';
import { resolveSetTimes } from './resolveSetTimes.ts';

const FESTIVAL = { startDate: '2027-05-21', endDate: '2027-05-23', timeZone: 'UTC' };

function resolveCells(cells, festival = FESTIVAL) {
  return resolveSetTimes({ day: 'Friday', date: '', end: '', ...cells }, festival);
}

describe('start', () => {
  test('is read in the venue’s zone', () => {
    const times = resolveCells({ start: '13:00' }, { ...FESTIVAL, timeZone: 'Asia/Seoul' });

    expect(times.startAt).toBe('2027-05-21T04:00:00.000Z');
  });

  test.each([
    { start: '01:30' },
    { start: '25:30' },
    { day: '', date: '2027-05-21', start: '01:30' },
    { day: '', start: 'Fri 01:30' },
    { day: '', start: '2027/05/22 01:30' },
    { day: '', start: '2027-05-21T20:30:00-05:00' },
  ])('is on Friday night for %j', cells => {
    expect(resolveCells(cells)).toEqual({
      festivalDate: '2027-05-21',
      startAt: '2027-05-22T01:30:00.000Z',
      endAt: null,
    });
  });

  test('at 06:00 is in the morning of its day', () => {
    expect(resolveCells({ start: '06:00' }).startAt).toBe('2027-05-21T06:00:00.000Z');
  });

  test.each([
    { day: 'Sunday', start: '01:00' },
    { day: '', start: '2027-05-24 01:00' },
  ])('is accepted after midnight on the last day for %j', cells => {
    expect(resolveCells(cells).festivalDate).toBe('2027-05-23');
  });

  test.each([
    [{ day: '', start: '19:30' }, 'The set at “19:30” has no day'],
    [{ day: '', start: '2027-05-21 01:00' }, '“2027-05-21 01:00” is outside the festival'],
    [{ date: '22 May', start: '01:00' }, '“Friday 22 May” don’t agree'],
  ])('is refused for %j', (cells, message) => {
    expect(() => resolveCells(cells)).toThrow(message);
  });
});

describe('end', () => {
  test.each([
    ['23:30', '00:30', '2027-05-22T00:30:00.000Z'],
    ['23:30', '24:30', '2027-05-22T00:30:00.000Z'],
    ['05:00', '07:00', '2027-05-22T07:00:00.000Z'],
    ['22:00', '10:00', '2027-05-22T10:00:00.000Z'],
    ['09:00', '23:00', '2027-05-21T23:00:00.000Z'],
    ['2027/05/21 23:30', '2027/05/22 00:30', '2027-05-22T00:30:00.000Z'],
  ])('is accepted from %s to %s', (start, end, endAt) => {
    expect(resolveCells({ start, end }).endAt).toBe(endAt);
  });

  test.each([
    ['19:30', '19:30', 'starts and ends at the same time'],
    ['01:30', '01:30', 'starts and ends at the same time'],
    ['20:15', '19:30', 'ends before it starts'],
    ['22:00', '10:01', 'ends before it starts'],
    ['01:30', '23:00', 'ends before it starts'],
    ['2027/05/22 19:30', '2027/05/21 20:15', 'ends before it starts'],
    ['2027/05/21 19:30', '2027/05/22 20:15', 'lasts more than 24 hours'],
  ])('is refused from %s to %s', (start, end, reason) => {
    expect(() => resolveCells({ start, end })).toThrow(`“${start}” to “${end}” ${reason}`);
  });
});

describe('when clocks go forward at 02:00', () => {
  const festival = { startDate: '2027-03-27', endDate: '2027-03-27', timeZone: 'Europe/Berlin' };

  test.each(['01:30-03:00', '01:30-02:00'])('%s lasts 30 minutes', start => {
    expect(resolveCells({ day: 'Saturday', start }, festival)).toMatchObject({
      startAt: '2027-03-28T00:30:00.000Z',
      endAt: '2027-03-28T01:00:00.000Z',
    });
  });

  test('a start in the skipped hour is refused', () => {
    expect(() => resolveCells({ day: 'Saturday', start: '02:30' }, festival)).toThrow(
      '“02:30” starts in the hour that is skipped',
    );
  });
});

describe('when clocks go back at 03:00', () => {
  const festival = { startDate: '2027-10-30', endDate: '2027-10-30', timeZone: 'Europe/Berlin' };

  test.each([
    ['02:15-02:45', '2027-10-31T00:15:00.000Z', '2027-10-31T00:45:00.000Z'],
    ['02:45-02:15', '2027-10-31T00:45:00.000Z', '2027-10-31T01:15:00.000Z'],
    ['25:30-27:30', '2027-10-30T23:30:00.000Z', '2027-10-31T02:30:00.000Z'],
  ])(
    '%s takes the earliest reading in which the end follows the start',
    (start, startAt, endAt) => {
      expect(resolveCells({ day: 'Saturday', start }, festival)).toMatchObject({ startAt, endAt });
    },
  );
});
