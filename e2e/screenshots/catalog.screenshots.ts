import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME =
  'The Greater Port Alder Amateur Radio Operators and Night Ferry Passengers Benevolent Society Marching Band and Choir';
const TICKET_URL = 'https://tickets.example.com/paper-harbor';

/** Leaves each API request whose path matches `pathPattern` unanswered. */
function stallRequests(page, backend, pathPattern) {
  return page.route(
    url => url.origin === backend.apiUrl && pathPattern.test(url.pathname),
    () => undefined,
  );
}

/** Replaces the body of each API response at `path` with the result of `editBody`. */
function editResponses(page, backend, path, editBody) {
  return page.route(
    url => url.origin === backend.apiUrl && url.pathname === path,
    async route => {
      const response = await route.fetch();
      await route.fulfill({ response, status: 200, json: editBody(await response.json()) });
    },
  );
}

test('Artist', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(`artists/${(await findEntity('artists', 'Paper Harbor')).id}`);
  await expect(phone.getByText('Ines Carvalho')).toBeVisible();
  await captureScreen('artist');

  await phone.getByText('More', { exact: true }).click();
  await phone.setDeviceState({ isOnline: false });
  await captureScreen('artist-full-bio-offline');
});

test('Artist with past shows', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(`artists/${(await findEntity('artists', 'Cold Porch')).id}`);
  await expect(phone.getByText('Albums', { exact: true })).toBeVisible();
  await phone.scrollBy(2000);
  await expect(phone.getByText('Past shows')).toBeVisible();
  await captureScreen('artist-scrolled');
});

test('Artist before the bio loads', async ({ page, backend, phone, findEntity, captureScreen }) => {
  const { id } = await findEntity('artists', '푸른바다밴드');
  await stallRequests(page, backend, /^\/artists\//);
  await phone.launchApp(`artists/${id}`);
  await expect(phone.getByText('Upcoming', { exact: true })).toBeVisible();
  await captureScreen('artist-loading');

  await expect(phone.getByText('Can’t load the bio')).toBeVisible();
  await captureScreen('artist-error');
});

test('Artist with a long name and nothing else', async ({
  page,
  backend,
  phone,
  captureScreen,
}) => {
  const id = crypto.randomUUID();
  const artist = { id, name: LONG_NAME, genre: 'Brass', photoUrl: null, bio: '', members: [] };
  await editResponses(page, backend, `/artists/${id}`, () => artist);
  await phone.launchApp(`artists/${id}`);
  await expect(phone.getByText('No shows announced')).toBeVisible();
  await captureScreen('artist-empty');
});

test('Venue', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(`venues/${(await findEntity('venues', 'Club Meridian')).id}`);
  await expect(phone.getByText(/^\d+ shows$/)).toBeVisible();
  await captureScreen('venue');

  await phone.scrollBy(500);
  await captureScreen('venue-scrolled');
});

test('Venue with no photo or shows', async ({
  page,
  backend,
  phone,
  findEntity,
  captureScreen,
}) => {
  const venue = { ...(await findEntity('venues', 'Quarry Field')), id: crypto.randomUUID() };
  await editResponses(page, backend, `/venues/${venue.id}`, () => venue);
  await phone.launchApp(`venues/${venue.id}`);
  await expect(phone.getByText('No shows announced')).toBeVisible();
  await captureScreen('venue-empty');
});

test('Setlist', async ({ phone, findEntity, captureScreen }) => {
  const setlist = await findEntity('setlists', ({ songs }) => songs[0].title === 'Harbor Lights');
  await phone.launchApp(`performances/${setlist.performanceId}/setlist`);
  await phone.getButton('Show lyrics of Slow Ferry').click();
  await captureScreen('setlist');
});

test('Setlist with several artists', async ({ page, phone, findEntity, captureScreen }) => {
  const setlist = await findEntity('setlists', ({ songs }) => songs[0].title === 'Almond');
  await phone.launchApp(`performances/${setlist.performanceId}/setlist`);
  await page.getByRole('radio', { name: 'Marzipan Ghost' }).click();
  await phone.setDeviceState({ isOnline: false });
  await captureScreen('setlist-artists-offline');
});

test('Setlist of a show without one', async ({
  page,
  backend,
  phone,
  findEntity,
  captureScreen,
}) => {
  const { id } = await findEntity('performances', performance => !performance.hasSetlist);
  await stallRequests(page, backend, /^\/setlists/);
  await phone.launchApp(`performances/${id}/setlist`);
  await captureScreen('setlist-loading');

  await expect(phone.getByText('Can’t load this setlist')).toBeVisible();
  await captureScreen('setlist-error');

  await page.unrouteAll();
  await phone.getButton('Try again').click();
  await expect(phone.getByText('No setlist yet')).toBeVisible();
  await captureScreen('setlist-empty');
});

test('Search', async ({ page, phone, captureScreen }) => {
  await phone.launchApp('search');
  await captureScreen('search-start');

  await page.getByRole('searchbox').fill('club');
  await expect(phone.getByText('Venues', { exact: true })).toBeVisible();
  await captureScreen('search');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(phone.getByText('Nothing found.')).toBeVisible();
  await captureScreen('search-no-match');

  await phone.setDeviceState({ isOnline: false });
  await page.getByRole('searchbox').fill('바다');
  await captureScreen('search-offline');
});

test('Search with a slow server', async ({ page, backend, phone, captureScreen }) => {
  await stallRequests(page, backend, /^\/search/);
  await phone.launchApp('search', {
    slices: { recentSearches: { queries: ['lantern', 'paper harbor', '바다', LONG_NAME] } },
  });
  await captureScreen('search-recent');

  await phone.getButton('lantern').click();
  await expect(phone.getByText('Still searching')).toBeVisible();
  await captureScreen('search-slow');

  await expect(phone.getByText('Can’t reach Sidestage')).toBeVisible();
  await captureScreen('search-unreachable');
});

test('News', async ({ phone, captureScreen }) => {
  await phone.launchApp('news');
  await expect(phone.getByText('Low Sun adds a fourth stage')).toBeVisible();
  await captureScreen('news');

  await phone.getByText('Low Sun adds a fourth stage').click();
  await expect(phone.getByText('In this story')).toBeVisible();
  await captureScreen('news-story');

  await phone.scrollBy(2000);
  await captureScreen('news-story-scrolled');
});

test('News before the body loads', async ({ page, backend, phone, findEntity, captureScreen }) => {
  const { id, title } = await findEntity('news', 'The Annex needs a roof');
  await stallRequests(page, backend, /^\/news/);
  await phone.launchApp(`news/${id}`);
  await expect(phone.getByText(title)).toBeVisible();
  await captureScreen('news-story-loading');

  await expect(phone.getByText('Can’t load the full story')).toBeVisible();
  await captureScreen('news-story-error');
});

test('News with no items', async ({ page, backend, phone, captureScreen }) => {
  await stallRequests(page, backend, /^\/(catalog|news)/);
  await phone.launchApp('news');
  await captureScreen('news-loading');

  await expect(phone.getByText('Can’t load the news')).toBeVisible();
  await captureScreen('news-error');

  await editResponses(page, backend, '/news', () => ({ items: [], nextCursor: null }));
  await phone.getButton('Try again').click();
  await expect(phone.getByText('No news yet')).toBeVisible();
  await captureScreen('news-empty');
});

test('Browser', async ({ page, phone, captureScreen }) => {
  await page.clock.install();
  await phone.launchApp(`browser?url=${encodeURIComponent(TICKET_URL)}`);
  await expect(phone.getByText(TICKET_URL)).toBeVisible();
  await captureScreen('browser');

  await phone.setDeviceState({ isOnline: false });
  await page.clock.pauseAt(Date.now() + 5000);
  await phone.getButton('Reload').click();
  await captureScreen('browser-loading');

  await page.clock.resume();
  await expect(phone.getByText('Can’t load this page')).toBeVisible();
  await captureScreen('browser-error');

  await phone.launchApp('browser?url=tickets');
  await captureScreen('browser-blocked');
});

const NOT_FOUND_SCREENS = [
  { name: 'artist', subject: 'artist', path: 'artists/unknown' },
  { name: 'venue', subject: 'venue', path: 'venues/unknown' },
  { name: 'setlist', subject: 'setlist', path: 'performances/unknown/setlist' },
  { name: 'news-story', subject: 'story', path: 'news/unknown' },
];

for (const { name, subject, path } of NOT_FOUND_SCREENS) {
  test(`Not found: ${subject}`, async ({ phone, captureScreen }) => {
    await phone.launchApp(path);
    await expect(phone.getByText(`We can’t find this ${subject}`)).toBeVisible();
    await captureScreen(`${name}-not-found`);
  });
}
