import { screen } from '@testing-library/react-native';
import { buildPerformance, buildTimeRange, TEST_TODAY } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { darkTheme } from '../../theme/themes';

function renderRow(date, startTime, endTime) {
  const performances = [buildPerformance(buildTimeRange(date, startTime, endTime))];
  return renderApp(`calendar?date=${date}`, { catalog: { performances } });
}

test.each([
  ['16:00', '17:00', 'Ended'],
  ['18:00', '20:00', 'On now'],
  ['19:30', '22:00', 'In 45 min'],
])('marks a show today from %s to %s as %s', async (startTime, endTime, expectedLabel) => {
  await renderRow(TEST_TODAY, startTime, endTime);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('dims the time of an earlier day instead of adding a badge', async () => {
  await renderRow('2027-05-13', '19:00', '22:00');

  expect(screen.getByText('19:00')).toHaveStyle({ color: darkTheme.colors.textSecondary });
  expect(screen.queryByText('Ended')).toBeNull();
});
