import { buildSet } from '../test/festivalBuilders';
import { formatCompactTimeRange } from './timetable';

jest.mock('./dates', () => ({
  formatTime: instant => jest.requireActual('date-fns').format(instant, 'h:mm a'),
}));

test.each([
  ['19:00-19:40', '7:00–7:40 PM'],
  ['23:20-24:20', '11:20 PM–12:20 AM'],
])('formats a set at %s as %s', (timeRange, expectedText) => {
  expect(formatCompactTimeRange(buildSet('Gulls', timeRange))).toBe(expectedText);
});
