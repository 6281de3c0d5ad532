import { getInstant, getWallClock } from './wallClock';

test('reads the venue’s clock whatever the device’s zone', () => {
  setTimeZone('America/Los_Angeles');

  expect(getWallClock('2027-05-21T16:30:00.000Z', 'Asia/Seoul')).toEqual({
    date: '2027-05-22',
    time: '01:30',
  });
});

test.each([
  ['01:30', '2027-03-14T09:30:00.000Z'],
  ['03:30', '2027-03-14T10:30:00.000Z'],
])('uses the offset of %s on the night of a clock change', (time, expectedInstant) => {
  expect(getInstant({ date: '2027-03-14', time }, 'America/Los_Angeles')).toBe(expectedInstant);
});

test.each([
  ['America/Los_Angeles', '2027-03-14', '02:30', '03:30'],
  ['Europe/London', '2027-03-28', '01:30', '02:30'],
])('moves a time that %s skips forward', (timeZone, date, time, expectedTime) => {
  expect(getWallClock(getInstant({ date, time }, timeZone), timeZone).time).toBe(expectedTime);
});

test.each([
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T08:30:00.000Z'],
  ['Europe/London', '2027-10-31', '2027-10-31T00:30:00.000Z'],
])('takes the first occurrence of a time that %s repeats', (timeZone, date, expectedInstant) => {
  expect(getInstant({ date, time: '01:30' }, timeZone)).toBe(expectedInstant);
});
