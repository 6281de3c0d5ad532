import { screen } from '@testing-library/react-native';
import { buildArtist, buildPerformance, buildSetlist, buildSlot } from '../../test/builders';
import { pressControl, renderApp } from '../../test/renderApp';

const SETLIST_PATH = 'performances/performance-1/setlist';

function buildSong(fields = {}) {
  return { order: 1, title: 'Gulls', lyrics: null, mvUrl: null, isEncore: false, ...fields };
}

function renderSong(songFields, setlistFields = {}) {
  const setlist = buildSetlist({ songs: [buildSong(songFields)], ...setlistFields });
  return renderApp(SETLIST_PATH, {
    catalog: { performances: [buildPerformance()], setlists: [setlist] },
  });
}

function renderTwoSetlists(path) {
  const supportAct = { artistId: 'artist-2' };
  return renderApp(path, {
    catalog: {
      artists: [buildArtist(), buildArtist({ id: 'artist-2', name: 'Juniper Radio' })],
      performances: [
        buildPerformance({ lineup: [buildSlot({ id: 'slot-2', ...supportAct }), buildSlot()] }),
      ],
      setlists: [
        buildSetlist({ id: 'setlist-2', ...supportAct, songs: [buildSong({ title: 'Weeds' })] }),
        buildSetlist({ songs: [buildSong()] }),
      ],
    },
  });
}

test('expands the lyrics of a song that is tapped', async () => {
  await renderSong({ lyrics: 'They follow anything' });
  expect(screen.queryByText('They follow anything')).toBeNull();

  await pressControl('Gulls');

  expect(screen.getByText('They follow anything')).toBeVisible();
});

test('omits the Encore heading when there was no encore', async () => {
  await renderSong();

  expect(screen.queryByText('Encore')).toBeNull();
});

test('opens an http MV link in the system browser', async () => {
  const phone = await renderSong({ mvUrl: 'http://video.example.com/gulls' });

  await pressControl('Play the MV for Gulls');

  expect(phone.device.getState().openedUrls).toEqual(['http://video.example.com/gulls']);
});

test('refuses an MV link that is not a web address', async () => {
  await renderSong({ mvUrl: 'javascript:alert(1)' });

  await pressControl('Play the MV for Gulls');

  expect(screen.getByText(/isn’t a web address/)).toBeOnTheScreen();
});

test('opens on the headliner’s setlist', async () => {
  await renderTwoSetlists(SETLIST_PATH);

  expect(screen.getByText('Gulls')).toBeVisible();
});

test('opens on the setlist of the artist in the link', async () => {
  await renderTwoSetlists(`${SETLIST_PATH}?artistId=artist-2`);

  expect(screen.getByText('Weeds')).toBeVisible();
});

test('switches to the chosen artist', async () => {
  await renderTwoSetlists(SETLIST_PATH);

  await pressControl('Juniper Radio', 'radio');

  expect(screen.getByText('Weeds')).toBeVisible();
});

test('shows the empty state when the only setlist is a draft', async () => {
  await renderSong({}, { published: false });

  expect(screen.getByText('No setlist yet')).toBeVisible();
});
