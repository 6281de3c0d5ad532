import { isCalendarDate } from './dates';

test.each(['', 'tomorrow', '2027-02-29', '2027-5-14', '2027-05-14T10:00', '0000-01-01'])(
  'rejects "%s" as a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('accepts a leap day as a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});
