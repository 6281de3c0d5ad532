import { editorFixtures } from './support/editorConsole';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend(editorFixtures);

const IMAGE_URL = 'https://images.example.com/1.webp';

async function createFullShow(backend) {
  const venue = await backend.createVenue('Hongdae Cellar', { timeZone: 'Asia/Seoul' });
  const artist = await backend.createArtist('Night Bus');
  const times = { startAt: '2031-05-10T14:00:00.000Z', endAt: '2031-05-10T16:30:00.000Z' };
  return backend.createPerformance('Last Train', {
    ...times,
    venueId: venue.id,
    type: 'tour',
    status: 'changed',
    priceText: '₩20,000',
    ticketUrl: 'http://tickets.example.com/1?a=b',
    ticketOpenAt: '2031-04-01T01:00:30.000Z',
    posterUrl: IMAGE_URL,
    lineup: [
      { ...times, artistId: artist.id, stage: 'Upstairs' },
      { ...times, artistId: artist.id },
    ],
  });
}

/** Each creates an entity that has a value in every field. */
const ENTITY_CASES = [
  {
    entityType: 'artist',
    path: 'artists',
    createEntity: backend =>
      backend.createArtist('푸른 밤', {
        bio: 'One line.\n\nAnother.',
        photoUrl: IMAGE_URL,
        members: [{ name: 'Ines', role: 'Vocals' }, { name: 'Jun' }],
      }),
  },
  {
    entityType: 'venue',
    path: 'venues',
    createEntity: backend =>
      backend.createVenue('Meridian Line', {
        city: 'London',
        lat: 51.47788123456,
        lng: 0,
        capacity: 12_000,
        photoUrl: IMAGE_URL,
        timeZone: 'Europe/London',
      }),
  },
  {
    entityType: 'album',
    path: 'albums',
    createEntity: async backend =>
      backend.createEntity('albums', {
        title: 'Split Seven',
        artistId: (await backend.createArtist('Left Side')).id,
        additionalArtistIds: [(await backend.createArtist('Right Side', { published: false })).id],
        releaseDate: '2024-02-29',
        releaseType: 'ep',
        recordLabel: 'Tide Records',
        description: 'Two bands.',
        coverUrl: IMAGE_URL,
        externalId: '5012345678900',
        tracks: [
          { no: 1, title: '1979', durationSeconds: 3822 },
          { no: 2, title: 'Gulls' },
        ],
        links: [{ label: 'Shop', url: 'https://shop.example.com/1' }],
      }),
  },
  { entityType: 'performance', path: 'performances', createEntity: createFullShow },
  {
    entityType: 'festival',
    path: 'festivals',
    createEntity: backend =>
      backend.createFestival('Two Tents', { stages: ['West', 'East'], posterUrl: IMAGE_URL }),
  },
  {
    entityType: 'setlist',
    path: 'setlists',
    async createEntity(backend) {
      const show = await createFullShow(backend);
      return backend.createEntity('setlists', {
        performanceId: show.id,
        artistId: show.lineup[0].artistId,
        songs: [
          { order: 1, title: 'Gulls', lyrics: 'La\n  la', mvUrl: 'https://video.example.com/1' },
          { order: 2, title: 'Pier Nine', isEncore: true },
        ],
      });
    },
  },
  {
    entityType: 'news',
    path: 'news',
    createEntity: async backend =>
      backend.createEntity('news', {
        title: 'A secret act',
        summary: 'Soon.',
        body: 'One line.\n\nAnother.',
        publishedAt: '2026-03-01T09:15:42.000Z',
        relatedIds: [(await backend.createArtist('Secret Act', { published: false })).id],
      }),
  },
];

for (const { entityType, path, createEntity } of ENTITY_CASES) {
  test(`keeps every field when the ${entityType} form is saved unchanged`, async ({
    backend,
    editor,
    openForm,
    page,
    phone,
  }) => {
    await page.route(`${IMAGE_URL}*`, route =>
      route.fulfill({ path: 'dev/sampleCatalog/artwork/cover-01.webp' }),
    );
    const entity = await createEntity(backend);
    await openForm(entityType, entity);

    await editor.saveForm();

    await expect(phone.getByText(/^\w+ saved$/)).toBeVisible();
    expect(await backend.editor.sendRequest('GET', `/editor/${path}/${entity.id}`)).toEqual({
      ...entity,
      updatedAt: expect.any(String),
    });
  });
}

test('adds one artist when a create is retried after a lost response', async ({
  backend,
  editor,
  openForm,
  page,
  phone,
}) => {
  await openForm('artist');
  await editor.fillInputs({ Name: 'Only Once' });
  await page.route(
    '**/editor/artists',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await editor.saveForm();
  await expect(phone.getByText(/^Not saved/)).toBeVisible();

  await editor.fillInputs({ Genre: 'Folk' });
  await editor.saveForm();

  await expect
    .poll(() => backend.editor.sendRequest('GET', '/editor/artists?q=Only+Once'))
    .toMatchObject({ items: [{ genre: 'Folk' }] });
});

test('keeps another editor’s change to a set when a stale lineup is combined', async ({
  backend,
  editor,
  openForm,
  phone,
}) => {
  const show = await createFullShow(backend);
  await openForm('performance', show);
  await phone.getByText('Upstairs').click();
  await editor.fillInputs({ Stage: 'Roof' });
  await backend.updatePerformance(show, {
    lineup: [show.lineup[0], { ...show.lineup[1], stage: 'Cellar' }],
  });

  await editor.saveForm();
  await editor.answerSheet('Save and notify');
  await editor.answerSheet('Combine with my edits');
  await editor.saveForm();
  await editor.answerSheet('Save and notify');

  await expect
    .poll(() => backend.editor.sendRequest('GET', `/editor/performances/${show.id}`))
    .toMatchObject({ lineup: [{ stage: 'Roof' }, { stage: 'Cellar' }] });
});
