import { range } from 'es-toolkit';
import { STORY_INSETS, STORY_SIZE } from '../domain/storyLayout';
import { expect, test } from './support/fixtures';

const INSTAGRAM_BUTTON = 'Share to Instagram Stories';
const LONG_TITLE = 'We Waited by the Harbor Wall All Winter '.repeat(3).trim();
/** Tests answer this address themselves. */
const PHOTO_URL = 'https://images.example.com/photo.webp';

function getStoryImage(page) {
  return page.getByRole('img', { name: /^Story image/ });
}

/** Returns the story's text that Instagram's controls would cover. */
function findTextOutsideSafeZone(page) {
  const safeZone = { top: STORY_INSETS.top, bottom: STORY_SIZE.height - STORY_INSETS.bottom };
  return getStoryImage(page).evaluate((story, { top, bottom }) => {
    const storyBox = story.getBoundingClientRect();
    const getStoryY = y => Math.round(((y - storyBox.top) * story.offsetHeight) / storyBox.height);
    return [...story.querySelectorAll('[dir=auto]')]
      .filter(text => {
        const textBox = text.getBoundingClientRect();
        return getStoryY(textBox.top) < top || getStoryY(textBox.bottom) > bottom;
      })
      .map(text => text.textContent);
  }, safeZone);
}

/** Each creates a subject with the longest content, and returns the path of its screen. */
const SUBJECT_FACTORIES = {
  artist: async backend => `artists/${(await backend.createArtist(LONG_TITLE)).id}`,
  performance: async backend => `performances/${(await backend.createPerformance(LONG_TITLE)).id}`,
  festival: async backend => `festivals/${(await backend.createFestival(LONG_TITLE)).id}`,
  async album(backend) {
    const { id: artistId } = await backend.createArtist('Sleeve Notes');
    const fields = { artistId, title: LONG_TITLE, releaseDate: '2020-03-06' };
    return `albums/${(await backend.createEntity('albums', fields)).id}`;
  },
  async setlist(backend) {
    const { id: artistId } = await backend.createArtist(LONG_TITLE);
    const show = await backend.createPerformance('Thirty Songs');
    const { id: performanceId, startAt, endAt } = show;
    await backend.updatePerformance(show, { lineup: [{ artistId, startAt, endAt }] });
    const songs = range(1, 31).map(order => ({
      order,
      title: `Song ${order}`,
      isEncore: order > 27,
    }));
    await backend.createEntity('setlists', { performanceId, artistId, songs });
    return `performances/${performanceId}/setlist`;
  },
  async timetable(backend, account) {
    const festival = await backend.createFestival(LONG_TITLE);
    const rows = range(25).map(index => `Story Act ${index},Stage ${index % 5},Friday,19:00,19:40`);
    await backend.importTimetable(festival, rows);
    const { items } = await account.sendRequest('GET', `/performances?festivalId=${festival.id}`);
    for (const slot of items[0].lineup) {
      await account.sendRequest('PUT', `/picks/${slot.id}`);
    }
    return `timetable?festivalId=${festival.id}`;
  },
};

for (const [subjectType, createSubject] of Object.entries(SUBJECT_FACTORIES)) {
  test(`the ${subjectType} screen shares a story inside Instagram’s safe zone`, async ({
    page,
    backend,
    phone,
  }) => {
    const account = await backend.createMember();
    await phone.launchApp(await createSubject(backend, account), { account });

    await phone.getButton('Share').first().click();
    await phone.getButton(INSTAGRAM_BUTTON).click();

    await expect(getStoryImage(page)).toContainText(LONG_TITLE);
    expect(await findTextOutsideSafeZone(page)).toEqual([]);
    await phone.pollDeviceState('sharedStories').toEqual([{ destination: 'instagram' }]);
  });
}

test('uses the system share sheet without Instagram', async ({ backend, phone }) => {
  const artist = await backend.createArtist('No Filter');
  await phone.launchApp(`share/artist/${artist.id}`, { device: { isInstagramInstalled: false } });

  await phone.getButton('Share image').click();

  await phone.pollDeviceState('sharedStories').toEqual([{ destination: 'shareSheet' }]);
});

test('keeps the story’s layout size on a small phone', async ({ page, backend, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await phone.launchApp(`share/artist/${(await backend.createArtist('Pocket Choir')).id}`);

  await expect(getStoryImage(page)).toBeInViewport({ ratio: 0.99 });
  await expect(getStoryImage(page)).toHaveJSProperty('offsetHeight', STORY_SIZE.height);
});

test('waits for the artwork before sharing', async ({ page, backend, phone }) => {
  let releasePhoto;
  const photoRelease = new Promise(resolve => (releasePhoto = resolve));
  await page.route(PHOTO_URL, async route => {
    await photoRelease;
    await route.fulfill({ path: 'dev/sampleCatalog/artwork/stage-01.webp' });
  });
  const artist = await backend.createArtist('Slow Shutter', { photoUrl: PHOTO_URL });
  await phone.launchApp(`share/artist/${artist.id}`);
  await expect(getStoryImage(page).locator('img')).toHaveCount(2);
  await expect(phone.getButton(INSTAGRAM_BUTTON)).toBeDisabled();

  releasePhoto();

  await expect(phone.getButton(INSTAGRAM_BUTTON)).toBeEnabled();
});

test('shares offline with the fallback tile for uncached artwork', async ({
  page,
  backend,
  phone,
}) => {
  await page.route(PHOTO_URL, route => route.abort('internetdisconnected'));
  const artist = await backend.createArtist('Field Recording', { photoUrl: PHOTO_URL });
  await phone.launchApp(`artists/${artist.id}`);
  await expect(phone.getButton('Share')).toBeVisible();
  await phone.setDeviceState({ isOnline: false });

  await phone.getButton('Share').click();
  await phone.getButton(INSTAGRAM_BUTTON).click();

  await expect(getStoryImage(page)).toContainText('FR');
  await phone.pollDeviceState('sharedStories').toHaveLength(1);
});
