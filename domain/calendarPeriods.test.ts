import { addPeriodsToDate, getPeriodRange, listWeeks } from './calendarPeriods';

const MONDAY = 1;

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('ends a week on Sunday in %s', timeZone => {
  setTimeZone(timeZone);

  expect(getPeriodRange('2027-05-16', 'week', MONDAY)).toEqual({
    startDate: '2027-05-10',
    endDate: '2027-05-16',
  });
});

test('moves from the 31st to the last day of a shorter month', () => {
  expect(addPeriodsToDate('2027-01-31', 'month', 1)).toBe('2027-02-28');
});

test('pads a month to whole weeks', () => {
  const weeks = listWeeks(getPeriodRange('2027-05-14', 'month', MONDAY), MONDAY);

  expect([weeks[0][0], weeks.at(-1)[6]]).toEqual(['2027-04-26', '2027-06-06']);
});
