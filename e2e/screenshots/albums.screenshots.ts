import { getLocalDate } from '../../domain/dates';
import { expect, SCREENSHOT_TIME, test } from '../support/screenshotFixtures';
import { stallSync } from '../support/syncRoutes';

const TODAY = getLocalDate(SCREENSHOT_TIME);

test('New albums', async ({ page, phone, captureScreen }) => {
  await phone.launchApp('albums');
  await expect(phone.getByText('Slow Ferry')).toBeVisible();
  await captureScreen('albums-grid');

  await phone.getButton('Genre').click();
  await captureScreen('albums-genre-sheet');
  await phone.getButton('Close').click();

  await page.getByRole('tab', { name: 'Coming soon' }).click();
  await captureScreen('albums-coming-soon');

  await page.getByRole('tab', { name: 'Released' }).click();
  await phone.getButton('Show as a list').click();
  await phone.setDeviceState({ isOnline: false });
  await captureScreen('albums-list-offline');

  await phone.setDeviceState({ isOnline: true });
  await phone.getButton('Search albums').click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(phone.getByText('Nothing found.')).toBeVisible();
  await captureScreen('albums-no-match');
});

test('New albums with unseen releases', async ({ backend, phone, captureScreen }) => {
  const { items } = await backend.editor.sendRequest('GET', `/albums?maxReleaseDate=${TODAY}`);
  await phone.launchApp('albums', {
    slices: { albumFeed: { seenAlbumIds: items.slice(3).map(album => album.id) } },
  });
  await expect(phone.getByText('3 new since your last visit')).toBeVisible();
  await captureScreen('albums-unseen');
});

test('New albums before the first sync', async ({ page, phone, captureScreen }) => {
  await phone.launchApp('albums', { device: { isOnline: false } });
  await expect(phone.getByText('Can’t load albums')).toBeVisible();
  await captureScreen('albums-error');

  await stallSync(page);
  await phone.setDeviceState({ isOnline: true });
  await captureScreen('albums-loading');
});

test('Album', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(`albums/${(await findEntity('albums', 'Slow Ferry')).id}`);
  await expect(phone.getByText('Hear it live')).toBeVisible();
  await captureScreen('album');

  await phone.scrollBy(2000);
  await captureScreen('album-scrolled');
});

const ALBUM_VARIANTS = {
  'coming-soon': album => album.releaseDate > TODAY && album.coverUrl,
  'no-cover': album => !album.coverUrl,
  split: album => album.additionalArtistIds.length > 0,
  'long-title': album => album.title.length > 100,
};

for (const [variant, isVariant] of Object.entries(ALBUM_VARIANTS)) {
  test(`Album: ${variant}`, async ({ page, phone, findEntity, captureScreen }) => {
    await phone.launchApp(`albums/${(await findEntity('albums', isVariant)).id}`);
    await expect(page.getByRole('link').first()).toBeVisible();
    await captureScreen(`album-${variant}`);
  });
}

test('Album not found', async ({ phone, captureScreen }) => {
  await phone.launchApp(`albums/${crypto.randomUUID()}`);
  await expect(phone.getByText('We can’t find this album')).toBeVisible();
  await captureScreen('album-not-found');
});
