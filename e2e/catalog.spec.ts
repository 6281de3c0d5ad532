import { getInstantInMinutes } from './support/backend';
import { expect, test } from './support/fixtures';

function createShow(backend, title, artist) {
  const times = { startAt: getInstantInMinutes(120), endAt: getInstantInMinutes(180) };
  return backend.createPerformance(title, {
    ...times,
    lineup: [{ artistId: artist.id, ...times }],
  });
}

/** Types `query` and returns the server's results. */
async function searchServer(page, query) {
  const pendingResponse = page.waitForResponse(
    response => new URL(response.url()).searchParams.get('q') === query,
  );
  await page.getByRole('searchbox').fill(query);
  return (await pendingResponse).json();
}

test('acceptance check 7: search groups results by type, and says when nothing is found', async ({
  page,
  backend,
  phone,
}) => {
  await backend.createArtist('Night Swim Club');
  await backend.createVenue('Club Meridian');
  await backend.createPerformance('Supper Club Session');
  await phone.launchApp('search');

  await searchServer(page, 'club');

  await expect(phone.getByText(/^(Performances|Artists|Venues)$|Club/)).toHaveText([
    'Performances',
    'Supper Club Session',
    'Artists',
    'Night Swim Club',
    'Venues',
    'Club Meridian',
  ]);

  await searchServer(page, 'zzzz');

  await expect(phone.getByText('Nothing found.')).toBeVisible();
});

test('acceptance check 10: encore songs have their own heading, and MV opens in the app', async ({
  page,
  backend,
  phone,
}) => {
  const mvUrl = 'https://video.example.com/pier-nine';
  const artist = await backend.createArtist('Paper Harbor');
  const performance = await createShow(backend, 'Ferry Night', artist);
  await backend.createEntity('setlists', {
    performanceId: performance.id,
    artistId: artist.id,
    songs: [
      { order: 1, title: 'Gulls', isEncore: false },
      { order: 2, title: 'Pier Nine', isEncore: true, mvUrl },
    ],
  });

  await phone.launchApp(`performances/${performance.id}/setlist`);

  await expect(page.getByRole('heading', { name: 'Encore' })).toBeVisible();
  await expect(phone.getByText(/^(Gulls|Encore|Pier Nine)$/)).toHaveText([
    'Gulls',
    'Encore',
    'Pier Nine',
  ]);

  await phone.getButton('Play the MV for Pier Nine').click();

  await expect(page.getByRole('heading', { name: 'video.example.com' })).toBeVisible();
  await expect(phone.getByText(mvUrl)).toBeVisible();
  expect((await phone.getDeviceState()).openedUrls).toEqual([]);
});

test('search forgives a typo online', async ({ page, backend, phone }) => {
  await backend.createArtist('Marzipan Ghost');
  await phone.launchApp('search');

  await page.getByRole('searchbox').fill('marzipen');

  await expect(phone.getByText('Marzipan Ghost')).toBeVisible();
});

const NAMES_BY_QUERY = { sorlandet: 'Sørlandet', "it's late": 'It’s Late', 바다: '푸른바다밴드' };

for (const [query, name] of Object.entries(NAMES_BY_QUERY)) {
  test(`search finds ${name} by ${query}, online and offline`, async ({ page, backend, phone }) => {
    await backend.createArtist(name);
    await phone.launchApp('search');

    expect(await searchServer(page, query)).toMatchObject({ artists: [{ name }] });

    await phone.setDeviceState({ isOnline: false });

    await expect(phone.getByText('Some results may be missing')).toBeVisible();
    await expect(phone.getByText(name)).toBeVisible();
  });
}
