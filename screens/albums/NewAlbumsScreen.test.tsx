import { screen } from '@testing-library/react-native';
import {
  buildAlbum,
  buildArtist,
  buildPerformance,
  buildSlot,
  TEST_NOW,
} from '../../test/builders';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
  settleApp,
  syncApp,
} from '../../test/renderApp';

const folkArtist = buildArtist({ id: 'artist-2', name: 'Sørlandet', genre: 'Folk' });
const folkSingle = buildAlbum({
  id: 'album-2',
  artistId: folkArtist.id,
  title: 'Weeds',
  releaseType: 'single',
  releaseDate: '2027-05-05',
  tracks: [{ no: 1, title: 'It’s Late', durationSeconds: 200 }],
});
const catalog = { artists: [buildArtist(), folkArtist], albums: [folkSingle, buildAlbum()] };

function getVisibleTexts(pattern = /^(Slow Ferry|Weeds)$/) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

test('lists releases newest first under date groups', async () => {
  await renderApp('albums', { catalog });

  expect(getVisibleTexts(/^(.* week|Slow Ferry|Weeds)$/)).toEqual([
    'This week',
    'Slow Ferry',
    'Last week',
    'Weeds',
  ]);
});

test('lists an album dated tomorrow under Coming soon only', async () => {
  await renderApp('albums', { catalog: { albums: [buildAlbum({ releaseDate: '2027-05-15' })] } });
  expect(getVisibleTexts()).toEqual([]);

  await pressControl('Coming soon', 'tab');

  expect(getVisibleTexts()).toEqual(['Slow Ferry']);
});

test('moves an album to Released when midnight passes', async () => {
  const phone = await renderApp('albums', {
    catalog: { albums: [buildAlbum({ releaseDate: '2027-05-15' })] },
  });

  await settleApp(() => phone.setTime('2027-05-15T00:00:00Z'));

  expect(getVisibleTexts()).toEqual(['Slow Ferry']);
});

test('lists releases that are older than the synced ones', async () => {
  await renderApp('albums', { catalog: { albums: [buildAlbum({ releaseDate: '2019-03-01' })] } });

  expect(getVisibleTexts(/^(March 2019|Slow Ferry)$/)).toEqual(['March 2019', 'Slow Ferry']);
});

test.each([
  ['Type', 'Single'],
  ['Genre', 'Folk'],
])('filters by %s', async (filterName, optionName) => {
  await renderApp('albums', { catalog });

  await pressControl(filterName);
  await pressControl(optionName, 'radio');

  expect(getVisibleTexts()).toEqual(['Weeds']);
});

test('remembers a filter across a restart', async () => {
  const phone = await renderApp('albums', { catalog });
  await pressControl('Genre');
  await pressControl('Folk', 'radio');

  await restartApp(phone, 'albums');

  expect(getVisibleTexts()).toEqual(['Weeds']);
});

test('shows one tile for a split release when both artists are favorites', async () => {
  const splitRelease = buildAlbum({ additionalArtistIds: [folkArtist.id] });
  const phone = await renderApp('albums', {
    catalog: { ...catalog, albums: [splitRelease] },
    user: {},
  });
  for (const target of catalog.artists) {
    phone.account.favorites.set(target.id, {
      targetType: 'artist',
      targetId: target.id,
      target,
      createdAt: TEST_NOW,
    });
  }
  await syncApp(phone);

  await pressControl('My artists', 'checkbox');

  expect(getVisibleTexts()).toEqual(['Slow Ferry']);
});

test('explains My artists to a member without favorite artists', async () => {
  await renderApp('albums', { catalog, user: {} });

  await pressControl('My artists', 'checkbox');

  expect(screen.getByText('No favorite artists yet')).toBeVisible();
});

test.each(['weeds', 'sorlandet', "it's late"])('finds a release by %p offline', async query => {
  const phone = await renderApp('albums', { catalog });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await pressControl('Search albums');
  await enterText('Album, artist or track', query);

  expect(getVisibleTexts()).toEqual(['Weeds']);
});

test('marks nothing unseen on a first visit', async () => {
  await renderApp('albums', { catalog });

  expect(screen.queryByLabelText('New')).toBeNull();
});

test('counts a backdated recent release as unseen, and an old one not', async () => {
  const phone = await renderApp('albums', { catalog });
  phone.server.catalog.albums.push(
    buildAlbum({ id: 'backdated', releaseDate: '2027-05-12' }),
    buildAlbum({ id: 'old', releaseDate: '2019-01-01' }),
  );

  await restartApp(phone, 'albums');

  expect(screen.getByText('1 new since your last visit')).toBeVisible();
});

test('clears unseen marks when the member leaves the tab', async () => {
  await renderApp('albums', { catalog, slices: { albumFeed: { seenAlbumIds: [] } } });
  expect(screen.getAllByLabelText('New')).toHaveLength(2);

  await pressControl(/^You/);
  await pressControl(/^Albums/);

  expect(screen.queryByLabelText('New')).toBeNull();
});

test.each([
  ['2027-05-14', 'Live tonight'],
  ['2027-05-18', 'Live 18 May'],
])('marks a release whose artist plays on %s as %s', async (date, expectedLabel) => {
  const times = { startAt: `${date}T20:00:00.000Z`, endAt: `${date}T21:00:00.000Z` };

  await renderApp('albums', {
    catalog: {
      ...catalog,
      performances: [buildPerformance({ ...times, lineup: [buildSlot(times)] })],
    },
  });

  expect(getVisibleTexts(/^Live /)).toEqual([expectedLabel]);
});

test('shows no live badge for a cancelled show', async () => {
  await renderApp('albums', {
    catalog: {
      ...catalog,
      performances: [buildPerformance({ status: 'cancelled', lineup: [buildSlot()] })],
    },
  });

  expect(getVisibleTexts(/^Live /)).toEqual([]);
});

test('shows cached releases and their age after an offline restart', async () => {
  const phone = await renderApp('albums', { catalog });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await restartApp(phone, 'albums');

  expect(getVisibleTexts(/^(Offline.*|Weeds)$/)).toEqual(['Offline · last updated 18:45', 'Weeds']);
});

test('recovers from a failed first sync on reconnect', async () => {
  const phone = await renderApp('albums', { catalog, deviceState: { isOnline: false } });
  expect(screen.getByText('Can’t load albums')).toBeVisible();

  await settleApp(() => phone.device.setState({ isOnline: true }));

  expect(getVisibleTexts()).toEqual(['Slow Ferry', 'Weeds']);
});
