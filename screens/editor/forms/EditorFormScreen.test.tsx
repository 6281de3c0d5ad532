import { screen } from '@testing-library/react-native';
import { buildAlbum } from '../../../test/builders';
import { enterText, pressControl, renderApp, settleApp } from '../../../test/renderApp';

const user = { isEditor: true };
const album = buildAlbum({
  recordLabel: 'Tide Records',
  description: 'Recorded on a boat.',
  externalId: '5012345678900',
  tracks: [
    { no: 1, title: 'Gulls', durationSeconds: 3822 },
    { no: 2, title: 'Pier Nine', durationSeconds: null },
  ],
  links: [{ label: 'Shop', url: 'https://shop.example.com/1' }],
});

function renderAlbumForm() {
  return renderApp(`editor/album/form?entityId=${album.id}`, {
    user,
    catalog: { albums: [album] },
  });
}

async function saveAlbum(phone) {
  await pressControl('Save album');
  return phone.server.catalog.albums[0];
}

test('saves one edit and keeps every other field', async () => {
  const phone = await renderAlbumForm();

  await enterText('Title', ' Fast Ferry ');

  expect(await saveAlbum(phone)).toEqual({
    ...album,
    title: 'Fast Ferry',
    updatedAt: expect.any(String),
  });
});

test('renumbers reordered tracks', async () => {
  const phone = await renderAlbumForm();

  await pressControl('Move Pier Nine up');

  expect((await saveAlbum(phone)).tracks).toMatchObject([
    { no: 1, title: 'Pier Nine' },
    { no: 2, title: 'Gulls' },
  ]);
});

test('removes a track whose fields are open', async () => {
  const phone = await renderAlbumForm();
  await pressControl('Pier Nine');

  await pressControl('Remove Pier Nine');

  expect((await saveAlbum(phone)).tracks).toEqual([album.tracks[0]]);
});

test('restores a removed track on Undo', async () => {
  const phone = await renderAlbumForm();
  await pressControl('Remove Gulls');

  await pressControl('Undo');

  expect((await saveAlbum(phone)).tracks).toEqual(album.tracks);
});

test('completes and names a typed link', async () => {
  const phone = await renderAlbumForm();
  await pressControl('Add link');

  await enterText('Streaming link', 'open.spotify.com/album/1');

  expect((await saveAlbum(phone)).links).toContainEqual({
    label: 'Spotify',
    url: 'https://open.spotify.com/album/1',
  });
});

test('asks for the artist of a new album', async () => {
  await renderApp('editor/album/form', { user });

  await pressControl('Save album');

  expect(screen.getByText('Choose an artist')).toBeVisible();
});

test('keeps what was typed when a save fails', async () => {
  const phone = await renderAlbumForm();
  await enterText('Title', 'Fast Ferry');
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await pressControl('Save album');

  expect(screen.getByText(/^Not saved. Can’t reach Sidestage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fast Ferry');
});

test('keeps what was typed when a reconnect finds the album deleted', async () => {
  const phone = await renderAlbumForm();
  await enterText('Title', 'Fast Ferry');
  await settleApp(() => phone.device.setState({ isOnline: false }));
  phone.server.catalog.albums.pop();

  await settleApp(() => phone.device.setState({ isOnline: true }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fast Ferry');
});

test('asks before discarding edits', async () => {
  await renderAlbumForm();
  await pressControl('Remove Gulls');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves without a question after a row was only opened', async () => {
  await renderAlbumForm();
  await pressControl('Pier Nine');

  await pressControl('Back');

  expect(screen.queryByText('Edit album')).toBeNull();
});

test('deletes the album after a confirmation', async () => {
  const phone = await renderAlbumForm();

  await pressControl('Delete album');
  await pressControl('Delete');

  expect(phone.server.catalog.albums).toEqual([]);
});

test('asks before closing a picker in which an artist is being created', async () => {
  await renderAlbumForm();
  await pressControl('Artist: Paper Harbor');
  await pressControl('Add a new artist');

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('warns of an artist with a similar name', async () => {
  await renderApp('editor/artist/form', { user });

  await enterText('Name', 'paper harbor');

  expect(screen.getByRole('button', { name: 'Open Paper Harbor' })).toBeVisible();
});

test('reads a venue’s numbers as they were typed', async () => {
  const phone = await renderApp('editor/venue/form?entityId=venue-1', { user });
  await enterText('Latitude', '53,48');
  await enterText('Capacity', '1,200');

  await pressControl('Save venue');

  expect(phone.server.catalog.venues).toMatchObject([{ lat: 53.48, capacity: 1200 }]);
});

test.each([
  ['editor/album/form?entityId=missing', 'We can’t find this album'],
  ['editor/constructor/form', 'We can’t find that page'],
])('shows a not-found state for the link %s', async (path, expectedText) => {
  await renderApp(path, { user });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('restores the tracks that a paste replaced on Undo', async () => {
  const phone = await renderAlbumForm();
  await pressControl('Paste tracks');
  await enterText('One track a line', 'Low Water');
  await pressControl('Replace the current 2 tracks');

  await pressControl('Undo');

  expect((await saveAlbum(phone)).tracks).toEqual(album.tracks);
});

test('names the first invalid row above its list', async () => {
  await renderAlbumForm();
  await pressControl('Add track');

  await pressControl('Save album');

  expect(screen.getByText('Check track 3')).toBeVisible();
});
