import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildAlbum,
  buildArtist,
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildSetlist,
  buildSlot,
} from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { addServerPicks } from '../../test/festivalPhone';
import { launchApp, pressControl, renderApp, settleApp } from '../../test/renderApp';
import { darkTheme } from '../../theme/themes';

const saturdaySlot = buildSlot({
  id: 'saturday-slot',
  stage: 'Stage B',
  startAt: '2027-05-22T19:00:00.000Z',
  endAt: '2027-05-22T19:40:00.000Z',
});
const catalog = {
  albums: [buildAlbum()],
  artists: [buildArtist(), buildArtist({ id: 'artist-2', name: 'Cold Porch' })],
  festivals: [buildFestival()],
  performances: [
    buildPerformance({ lineup: [buildSlot()] }),
    buildFestivalDay({ festivalDate: '2027-05-22', lineup: [saturdaySlot] }),
  ],
  setlists: [buildSetlist({ id: 'setlist-2', artistId: 'artist-2' }), buildSetlist()],
};

function emitLayout(testId) {
  const event = { nativeEvent: { layout: { width: 300, height: 280 } } };
  return settleApp(() => fireEvent(screen.getByTestId(testId), 'layout', event));
}

/** Opens `share/PATH` as a member who has picked `saturdaySlot`. */
async function renderShare(path, options = {}) {
  const phone = await createTestPhone({ catalog, user: {}, ...options });
  addServerPicks(phone, [saturdaySlot]);
  await launchApp(phone, `share/${path}`);
  return phone;
}

async function renderStory(path, options) {
  const phone = await renderShare(path, options);
  await emitLayout('storyPreviewArea');
  if (screen.queryByTestId('storyArtworkArea')) {
    await emitLayout('storyArtworkArea');
  }
  return phone;
}

function getStoryText(text) {
  return within(screen.getByLabelText(/^Story image/)).getByText(text);
}

test('does not share before the artwork is laid out', async () => {
  await renderShare('album/album-1');

  await emitLayout('storyPreviewArea');

  expect(screen.getByRole('button', { name: 'Share to Instagram Stories' })).toBeDisabled();
});

test('offers the share sheet beside Instagram', async () => {
  const phone = await renderStory('album/album-1');

  await pressControl('More ways to share');

  expect(phone.device.getState().sharedStories).toEqual([{ destination: 'shareSheet' }]);
});

test('shows a toast when the capture fails', async () => {
  const phone = await createTestPhone({ catalog });
  jest.spyOn(phone.services.storySharer, 'captureStory').mockRejectedValue(new Error('No view'));
  await launchApp(phone, 'share/setlist/performance-1');
  await emitLayout('storyPreviewArea');

  await pressControl('Share to Instagram Stories');

  expect(screen.getByText('Can’t share this story right now. Try again.')).toBeOnTheScreen();
});

test('keeps the story dark in the light theme', async () => {
  await renderStory('album/album-1', { slices: { preferences: { appearance: 'light' } } });

  expect(getStoryText('Slow Ferry')).toHaveStyle({ color: darkTheme.colors.textPrimary });
});

test('ignores the system text size in the story', async () => {
  await renderStory('album/album-1');

  expect(getStoryText('Slow Ferry')).toHaveProp('allowFontScaling', false);
});

test.each([
  ['the headliner’s setlist by default', '', 'Paper Harbor'],
  ['the requested artist’s setlist', '?artistId=artist-2', 'Cold Porch'],
])('shares %s', async (_title, query, expectedName) => {
  await renderStory(`setlist/performance-1${query}`);

  expect(getStoryText(expectedName)).toBeVisible();
});

test('shares the first day with picks when the date is invalid', async () => {
  await renderStory('timetable/festival-1?date=nonsense');

  expect(getStoryText('19:00–19:40 · Stage B')).toBeVisible();
});

test('offers no story for a day without picks', async () => {
  await renderShare('timetable/festival-1?date=2027-05-21');

  expect(screen.getByText('No sets to share yet')).toBeVisible();
});

test.each(['venue/venue-1', 'artist/constructor', 'setlist/festival-day-1'])(
  'shows a not-found state for share/%s',
  async path => {
    await renderApp(`share/${path}`, { catalog });

    expect(screen.getByText(/^We can’t find/)).toBeVisible();
  },
);
