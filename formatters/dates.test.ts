import {
  configureTimeFormat,
  formatDateRange,
  formatEventDay,
  formatFullDate,
  formatMinutes,
  formatTime,
} from './dates';

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'shows a release date unchanged in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(formatFullDate('2027-01-01')).toBe('1 Jan 2027');
  },
);

test('uses the UTC offset of the event date', () => {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(new Date('2027-03-10T12:00:00Z'));

  expect(formatTime('2027-04-03T18:00:00.000Z')).toBe('20:00');
});

test.each([
  ['2027-05-14T19:30:00.000Z', 'Tonight'],
  ['2027-05-14T13:00:00.000Z', 'Today'],
  ['2027-05-15T19:30:00.000Z', 'Tomorrow'],
  ['2027-05-18T19:30:00.000Z', 'Tue 18 May'],
  ['2019-05-18T19:30:00.000Z', '18 May 2019'],
])('names the day of %s as %s', (instant, expectedText) => {
  expect(formatEventDay(instant, '2027-05-14')).toBe(expectedText);
});

test.each([
  ['2027-05-21', '2027-05-21', '21 May'],
  ['2027-05-21', '2027-05-23', '21–23 May'],
  ['2027-05-30', '2027-06-01', '30 May – 1 Jun'],
])('formats the range from %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [65, '1 hr 5 min'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test('writes both dates of a range when the locale has no day part', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValueOnce([{ type: 'month', value: '5月21日' }]);

  expect(formatDateRange('2027-05-21', '2027-05-23')).toBe('21 May – 23 May');
});

describe('the 24-hour setting', () => {
  afterEach(() => configureTimeFormat(null));

  test.each([
    [true, /^00:05$/],
    [false, /^12:05\sam$/],
  ])('when %s, formats five past midnight as %s', (uses24HourClock, expectedPattern) => {
    configureTimeFormat(uses24HourClock);

    expect(formatTime('2027-05-14T00:05:00.000Z')).toMatch(expectedPattern);
  });
});
