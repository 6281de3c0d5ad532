import { screen } from '@testing-library/react-native';
import { buildAlbum, buildFestival, buildFestivalDay, buildSlot } from '../../test/builders';
import { pressControl, renderApp, restartApp, settleApp, syncApp } from '../../test/renderApp';

const links = [
  { label: 'Bandcamp', url: 'https://bandcamp.example.com/1' },
  { label: 'Spotify', url: 'https://spotify.example.com/1' },
];

function renderAlbum(albumFields, catalog = {}) {
  return renderApp('albums/album-1', {
    catalog: { albums: [buildAlbum(albumFields)], ...catalog },
  });
}

test('shows the type, date, track count and total length', async () => {
  await renderAlbum({
    tracks: [
      { no: 1, title: 'Gulls', durationSeconds: 222 },
      { no: 2, title: 'Pier Nine', durationSeconds: 258 },
    ],
  });

  expect(screen.getByText('Album · 14 May 2027 · 2 tracks · 8 min')).toBeVisible();
});

test('opens the streaming link', async () => {
  const phone = await renderAlbum({ links });

  await pressControl('Listen on Bandcamp');

  expect(phone.device.getState().openedUrls).toEqual([links[0].url]);
});

test('remembers the chosen streaming service', async () => {
  const phone = await renderAlbum({ links });
  await pressControl('1 more');
  await pressControl('Spotify', 'radio');

  await restartApp(phone, 'albums/album-1');

  expect(screen.getByRole('button', { name: 'Listen on Spotify' })).toBeVisible();
});

test('counts down to a coming release', async () => {
  await renderAlbum({ releaseDate: '2027-05-26' });

  expect(screen.getByText('Out in 12 days')).toBeVisible();
});

test('lists a festival set under Hear it live with its stage', async () => {
  const slot = buildSlot({
    stage: 'Stage B',
    startAt: '2027-05-21T19:00:00.000Z',
    endAt: '2027-05-21T19:40:00.000Z',
  });

  await renderAlbum(
    {},
    { festivals: [buildFestival()], performances: [buildFestivalDay({ lineup: [slot] })] },
  );

  expect(screen.getByRole('button', { name: 'Fri 21 May 19:00' })).toHaveTextContent(
    /Low Sun Festival · Stage B/,
  );
});

test('lists an older album under More by the artist', async () => {
  const olderAlbum = buildAlbum({ id: 'album-2', title: 'Dry Dock', releaseDate: '2019-03-01' });

  await renderAlbum({}, { albums: [buildAlbum(), olderAlbum] });

  expect(screen.getByText('Dry Dock')).toBeVisible();
});

test('shows an old album offline once it has been opened', async () => {
  const phone = await renderAlbum({ releaseDate: '2019-03-01' });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await restartApp(phone, 'albums/album-1');

  expect(screen.getByRole('heading', { name: 'Slow Ferry' })).toBeVisible();
});

test('shows the not-found state when an open album is unpublished', async () => {
  const phone = await renderAlbum();
  phone.server.catalog.albums[0].published = false;

  await syncApp(phone);

  expect(screen.getByText('We can’t find this album')).toBeVisible();
});
