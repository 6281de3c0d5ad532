import { getZoneOffsetMinutes } from './utcOffsets';

test.each([
  ['Asia/Seoul', '2027-05-21T15:00:00.000Z', 540],
  ['Asia/Kathmandu', '2027-05-21T12:00:59.999Z', 345],
  ['America/Los_Angeles', '2027-01-01T03:00:30.000Z', -480],
  ['Europe/Berlin', '2027-03-28T00:59:00.000Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00.000Z', 120],
])('returns the offset of %s at %s', (timeZone, instant, expected) => {
  expect(getZoneOffsetMinutes(instant, timeZone)).toBe(expected);
});

test('returns the device’s offset for a zone that the engine rejects', () => {
  setTimeZone('Asia/Seoul');

  expect(getZoneOffsetMinutes('2027-05-21T12:00:00.000Z', 'Unknown/Zone')).toBe(540);
});
