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
