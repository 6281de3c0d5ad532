import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildAlbum, buildPerformance, buildVenue } from '../../test/builders';
import { pressControl, renderApp, restartApp, settleApp } from '../../test/renderApp';

const twoCityCatalog = {
  venues: [buildVenue(), buildVenue({ id: 'venue-2', city: 'Wexmouth' })],
  performances: [
    buildPerformance(),
    buildPerformance({ id: 'performance-2', title: 'Harbor Night', venueId: 'venue-2' }),
  ],
};

test.each([
  ['In 45 min', {}],
  ['On now', { startAt: '2027-05-14T18:00:00.000Z' }],
  ['Ended', { startAt: '2027-05-14T16:00:00.000Z', endAt: '2027-05-14T18:00:00.000Z' }],
  ['Cancelled', { status: 'cancelled' }],
])('marks a show of today as "%s"', async (expectedLabel, fields) => {
  await renderApp('', { catalog: { performances: [buildPerformance(fields)] } });

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('leads from a day without shows to the next day that has one', async () => {
  const show = buildPerformance({
    startAt: '2027-05-28T19:30:00.000Z',
    endAt: '2027-05-28T22:00:00.000Z',
  });
  await renderApp('', { catalog: { performances: [show] } });

  await pressControl('No shows today');

  expect(screen.getByText('Fri 28 May · 1 show')).toBeVisible();
});

test('opens Calendar on today after another day was chosen there', async () => {
  await renderApp('', { catalog: twoCityCatalog });
  await pressControl('All 2');
  await pressControl('Sun 16 May', 'radio');
  await pressControl(/^Home/);

  await pressControl('All 2');

  expect(screen.getByText('Today · 2 shows')).toBeVisible();
});

test('shows the cached shows and their age after an offline launch', async () => {
  const phone = await renderApp('', { catalog: twoCityCatalog });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await restartApp(phone, '');

  expect(screen.getByText('Friday Session')).toBeVisible();
  expect(screen.getByText('Offline · last updated 18:45')).toBeVisible();
});

test('applies the chosen city to Calendar after a restart', async () => {
  const phone = await renderApp('', { catalog: twoCityCatalog });
  await pressControl('Choose a city');
  await pressControl('Wexmouth', 'radio');

  await restartApp(phone, 'calendar');

  expect(screen.getByText('Harbor Night')).toBeVisible();
  expect(screen.queryByText('Friday Session')).toBeNull();
});

test('returns to all cities when the city’s chip is pressed', async () => {
  await renderApp('', { catalog: twoCityCatalog, slices: { preferences: { city: 'Wexmouth' } } });

  await pressControl('Only Wexmouth', 'checkbox');

  expect(screen.getByText('Friday Session')).toBeVisible();
});

test('pull to refresh loads a show that was published since the last sync', async () => {
  const phone = await renderApp('');
  phone.server.catalog.performances.push(buildPerformance());

  await settleApp(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(screen.getByText('Friday Session')).toBeVisible();
});

test('opens an album from the New albums section', async () => {
  await renderApp('', { catalog: { albums: [buildAlbum()] } });

  await pressControl(/Slow Ferry/);

  expect(screen.getByRole('heading', { name: 'Slow Ferry' })).toBeVisible();
});

test.each([
  ['has a New albums section for a release 29 days old', '2027-04-15', 1],
  ['has no New albums section for a release 30 days old', '2027-04-14', 0],
])('%s', async (_name, releaseDate, expectedCount) => {
  await renderApp('', { catalog: { albums: [buildAlbum({ releaseDate })] } });

  expect(screen.queryAllByText('New albums')).toHaveLength(expectedCount);
});
