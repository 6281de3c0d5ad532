import { buildSet, FRIDAY, getFestivalInstant } from '../../../test/festivalBuilders';
import { buildStageRows, getCurrentRowIndex } from './stageRows';

const earlySet = buildSet('Early', '18:00-19:00');
const headlineSet = buildSet('Headliner', '23:00-24:15');
const lateSet = buildSet('Late', '25:30-26:00');
const rows = buildStageRows([earlySet, headlineSet, lateSet], FRIDAY, 'UTC');

test('inserts the heading before the first set that starts after midnight', () => {
  expect(rows).toEqual([earlySet, headlineSet, 'midnightHeading', lateSet]);
});

test.each([
  ['the next set between sets', '20:00', headlineSet],
  ['the running set', '23:30', headlineSet],
  ['the heading of the first set after midnight', '25:00', 'midnightHeading'],
  ['the first set when all have ended', '27:00', earlySet],
])('the current row is %s', (_description, time, expected) => {
  expect(rows[getCurrentRowIndex(rows, getFestivalInstant(time))]).toBe(expected);
});
