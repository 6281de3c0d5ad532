import { maxBy, range } from 'es-toolkit';
import { STORY_SIZE } from '../../domain/storyLayout';
import { STORY_IMAGE_SIZE } from '../../services/storySharer';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { expect, test as screenshotTest } from '../support/screenshotFixtures';
import { SYNC_URL_PATTERN } from '../support/syncRoutes';

/** At this size the preview is not scaled. */
const STORY_VIEWPORT = { width: STORY_SIZE.width + 2 * SCREEN_MARGIN, height: 1000 };

const test = screenshotTest.extend({
  /** Opens the story at `share/PATH` and saves it as screenshots/story-NAME.png. */
  captureStory: ({ page, phone }, provide) =>
    provide(async (name, path, launchOptions) => {
      await phone.launchApp(`share/${path}`, launchOptions);
      await expect(phone.getButton('Share to Instagram Stories')).toBeEnabled();
      await page
        .getByRole('img', { name: /^Story image/ })
        .screenshot({ path: `screenshots/story-${name}.png` });
    }),

  /** Returns the share path and account of a member with `pickCount` picks on the fullest festival day. */
  pickSlots: ({ backend }, provide) =>
    provide(async pickCount => {
      const account = await backend.createMember();
      const { items } = await account.sendRequest('GET', '/performances?limit=200');
      const { lineup, festivalId, festivalDate } = maxBy(items, day => day.lineup.length);
      for (const index of range(pickCount)) {
        const slot = lineup[Math.floor((index * lineup.length) / pickCount)];
        await account.sendRequest('PUT', `/picks/${slot.id}`);
      }
      return { account, path: `timetable/${festivalId}?date=${festivalDate}` };
    }),
});

const ENTITY_STORIES = {
  artist: ['artist', 'Paper Harbor'],
  'artist-korean': ['artist', '푸른바다밴드'],
  'artist-no-photo': ['artist', artist => !artist.photoUrl],
  performance: ['performance', show => show.title.startsWith('Paper Harbor')],
  'performance-festival-day': ['performance', show => show.festivalId],
  'performance-cancelled': ['performance', show => show.status === 'cancelled'],
  festival: ['festival', 'Low Sun Festival'],
  album: ['album', 'Slow Ferry'],
  'album-no-cover': ['album', album => !album.coverUrl],
  'album-long-title': ['album', album => album.title.length > 100],
};

test.describe('Story image', () => {
  test.use({
    viewport: STORY_VIEWPORT,
    deviceScaleFactor: STORY_IMAGE_SIZE.width / STORY_SIZE.width,
    colorScheme: 'dark',
  });

  for (const [name, [subjectType, match]] of Object.entries(ENTITY_STORIES)) {
    test(name, async ({ findEntity, captureStory }) => {
      const { id } = await findEntity(`${subjectType}s`, match);
      await captureStory(name, `${subjectType}/${id}`);
    });
  }

  test('setlist', async ({ findEntity, captureStory }) => {
    const setlist = await findEntity('setlists', ({ songs }) => songs.some(song => song.isEncore));
    await captureStory('setlist', `setlist/${setlist.performanceId}?artistId=${setlist.artistId}`);
  });

  for (const songCount of [30, 45]) {
    test(`setlist of ${songCount} songs`, async ({ page, backend, captureStory }) => {
      const { items } = await backend.editor.sendRequest('GET', '/setlists');
      const songs = items
        .flatMap(setlist => setlist.songs)
        .slice(0, songCount)
        .map((song, index) => ({ ...song, isEncore: index >= 27 }));
      const json = { items: [{ ...items[0], songs }], nextCursor: null };
      await page.route('**/setlists?*', route => route.fulfill({ json }));
      await captureStory(`setlist-${songCount}`, `setlist/${items[0].performanceId}`);
    });
  }

  test('timetable with a long title', async ({ page, pickSlots, findEntity, captureStory }) => {
    const { title } = await findEntity('albums', album => album.title.length > 100);
    await page.route(SYNC_URL_PATTERN, async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll('Low Sun Festival', title);
      await route.fulfill({ response, body });
    });
    const { account, path } = await pickSlots(28);
    await captureStory('timetable-long-title', path, { account });
  });

  for (const pickCount of [1, 6, 12, 25]) {
    test(`timetable of ${pickCount}`, async ({ pickSlots, captureStory }) => {
      const { account, path } = await pickSlots(pickCount);
      await captureStory(`timetable-${pickCount}`, path, { account });
    });
  }
});

test('Share', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(`share/album/${(await findEntity('albums', 'Slow Ferry')).id}`);
  await expect(phone.getButton('Share to Instagram Stories')).toBeEnabled();
  await captureScreen('share');

  await phone.setDeviceState({ isInstagramInstalled: false });
  await phone.returnToForeground();
  await captureScreen('share-no-instagram');
});

test('Share a timetable without picks', async ({ phone, pickSlots, captureScreen }) => {
  const { account, path } = await pickSlots(0);
  await phone.launchApp(`share/${path}`, { account });
  await expect(phone.getByText('No sets to share yet')).toBeVisible();
  await captureScreen('share-no-picks');
});

test('Share a timetable as a guest', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(
    `share/timetable/${(await findEntity('festivals', 'Low Sun Festival')).id}`,
  );
  await expect(phone.getByText('Sign in to share your timetable')).toBeVisible();
  await captureScreen('share-guest');
});

test('Share not found', async ({ phone, captureScreen }) => {
  await phone.launchApp(`share/artist/${crypto.randomUUID()}`);
  await expect(phone.getByText('We can’t find this artist')).toBeVisible();
  await captureScreen('share-not-found');
});
