import { screen } from '@testing-library/react-native';
import {
  buildAlbum,
  buildPerformance,
  buildTimeRange,
  buildVenue,
  TEST_NOW,
} from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { launchApp, pressControl } from '../../test/renderApp';

async function renderFavorites(targetType, targets) {
  const phone = await createTestPhone({ user: {} });
  for (const target of targets) {
    phone.account.favorites.set(target.id, {
      targetType,
      targetId: target.id,
      target,
      createdAt: TEST_NOW,
    });
  }
  await launchApp(phone, 'favorites');
  return phone;
}

function buildShow(date) {
  return buildPerformance({ id: date, title: `Show ${date}`, ...buildTimeRange(date) });
}

test('opens on the first tab that has favorites', async () => {
  await renderFavorites('venue', [buildVenue()]);

  expect(screen.getByRole('tab', { name: 'Venues' })).toBeSelected();
});

test('lists upcoming shows before past ones, each nearest first', async () => {
  const dates = ['2027-01-01', '2027-06-01', '2027-05-01', '2027-05-20'];

  await renderFavorites('performance', dates.map(buildShow));

  expect(screen.getAllByText(/^Show \d/).map(title => title.props.children)).toEqual([
    'Show 2027-05-20',
    'Show 2027-06-01',
    'Show 2027-05-01',
    'Show 2027-01-01',
  ]);
});

test('prefers the synced entity to the embedded copy', async () => {
  await renderFavorites('venue', [buildVenue({ name: 'Former Name' })]);

  expect(screen.getByText('Club Meridian')).toBeVisible();
});

test('shows an album that is too old to be synced', async () => {
  await renderFavorites('album', [buildAlbum({ releaseDate: '2019-03-01' })]);

  expect(screen.getByText('Slow Ferry')).toBeVisible();
});

test('restores a removed favorite on Undo', async () => {
  const phone = await renderFavorites('venue', [buildVenue()]);
  await pressControl('Remove Club Meridian from favorites');

  await pressControl('Undo');

  expect([...phone.account.favorites.keys()]).toEqual(['venue-1']);
});
