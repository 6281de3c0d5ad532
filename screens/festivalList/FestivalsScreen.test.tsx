import { screen } from '@testing-library/react-native';
import { buildFestival, buildFestivalDay, buildPerformance, buildSlot } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { launchApp, pressControl, renderApp } from '../../test/renderApp';

const festivalCatalog = {
  festivals: [buildFestival()],
  performances: [buildFestivalDay({ lineup: [buildSlot(), buildSlot({ id: 'slot-2' })] })],
};
const yesterdayTimes = { startAt: '2027-05-13T19:00:00.000Z', endAt: '2027-05-13T22:00:00.000Z' };

test('sorts festivals by start date, with ended ones last', async () => {
  const festivals = [
    buildFestival(),
    buildFestival({ id: 'ended', startDate: '2027-05-09', endDate: '2027-05-10' }),
    buildFestival({ id: 'running', startDate: '2027-05-13', endDate: '2027-05-15' }),
  ];

  await renderApp('festivals', { catalog: { festivals } });

  const badges = screen.getAllByText(/^(On now|In \d+ days|Ended)$/);
  expect(badges.map(badge => badge.props.children)).toEqual(['On now', 'In 7 days', 'Ended']);
});

test('counts an act with two sets once', async () => {
  await renderApp('festivals', { catalog: festivalCatalog });

  expect(screen.getByText('Club Meridian · 2 stages · 1 act')).toBeVisible();
});

test('shows a member their artists and picks', async () => {
  const phone = await createTestPhone({ catalog: festivalCatalog, user: {} });
  const token = phone.device.getState().sessionToken;
  for (const path of ['/favorites/artist/artist-1', '/picks/slot-2']) {
    await phone.server.handleRequest({ method: 'PUT', path, query: new URLSearchParams(), token });
  }

  await launchApp(phone, 'festivals');

  expect(screen.getByText('Club Meridian · 1 of your artists · 1 pick')).toBeVisible();
});

test('lists a tour’s remaining dates under its headliner', async () => {
  const performances = [yesterdayTimes, {}, {}].map((times, index) =>
    buildPerformance({ id: `date-${index}`, type: 'tour', lineup: [buildSlot()], ...times }),
  );
  await renderApp('festivals', { catalog: { performances } });

  await pressControl('Tours', 'radio');

  expect(screen.getByRole('button', { name: 'Paper Harbor' })).toHaveTextContent(/2 dates/);
});

test('lists only the specials that have not ended', async () => {
  const performances = [
    buildPerformance({ id: 'past', title: 'Past Night', type: 'special', ...yesterdayTimes }),
    buildPerformance({ id: 'gig', title: 'Club Night' }),
    buildPerformance({ title: 'Benefit Night', type: 'special' }),
  ];
  await renderApp('festivals', { catalog: { performances } });

  await pressControl('Specials', 'radio');

  expect(screen.getByText(/ Night$/)).toHaveTextContent('Benefit Night');
});
