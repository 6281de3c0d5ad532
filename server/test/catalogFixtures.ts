// Each function creates a published entity through the editor API. `fields` overrides the defaults.

async function createEntity(server, path, body) {
  const response = await server.editor.post(`/editor/${path}`).send({ published: true, ...body });
  if (response.status !== 201) {
    throw new Error(`POST /editor/${path} returned ${response.status}: ${response.text}`);
  }
  return response.body;
}

/** Saves `entity` with `changes` and returns the response. */
export function updateEntity(server, path, entity, changes) {
  return server.editor
    .put(`/editor/${path}/${entity.id}`)
    .send({ ...entity, updatedAt: undefined, ...changes });
}

export function setPublished(server, path, entity, published) {
  return server.editor
    .put(`/editor/${path}/${entity.id}/published`)
    .send({ published })
    .expect(200);
}

export function createArtist(server, fields = {}) {
  return createEntity(server, 'artists', { name: 'Paper Harbor', genre: 'Dream pop', ...fields });
}

export function createVenue(server, fields = {}) {
  return createEntity(server, 'venues', {
    name: 'Club Meridian',
    addressText: '48 Canal Street',
    lat: 53.48,
    lng: -2.24,
    ...fields,
  });
}

export async function createAlbum(server, fields = {}) {
  const artistId = fields.artistId ?? (await createArtist(server)).id;
  return createEntity(server, 'albums', {
    title: 'Slow Ferry',
    releaseDate: '2027-05-07',
    artistId,
    ...fields,
  });
}

/** Creates a gig on 2027-05-15 from 19:00 to 22:00 UTC. */
export async function createPerformance(server, fields = {}) {
  const venueId = fields.venueId ?? (await createVenue(server)).id;
  return createEntity(server, 'performances', {
    title: 'Friday Session',
    type: 'gig',
    startAt: '2027-05-15T19:00:00.000Z',
    endAt: '2027-05-15T22:00:00.000Z',
    venueId,
    ...fields,
  });
}

/** Builds a slot input that fits the default performance. */
export function buildSlotInput(artist, fields = {}) {
  return {
    artistId: artist.id,
    startAt: '2027-05-15T20:00:00.000Z',
    endAt: '2027-05-15T21:00:00.000Z',
    ...fields,
  };
}

/** Creates a festival from Friday 2027-05-21 to Sunday 2027-05-23. */
export async function createFestival(server, fields = {}) {
  const venueId = fields.venueId ?? (await createVenue(server, { name: 'Riverside Park' })).id;
  return createEntity(server, 'festivals', {
    name: 'Low Sun',
    startDate: '2027-05-21',
    endDate: '2027-05-23',
    venueId,
    ...fields,
  });
}

/** Creates the Friday of a default festival with the slot inputs in `lineup`. */
export function createFestivalDay(server, festival, lineup) {
  return createPerformance(server, {
    title: 'Low Sun: Friday',
    type: 'festival',
    festivalId: festival.id,
    venueId: festival.venueId,
    startAt: '2027-05-21T12:00:00.000Z',
    endAt: '2027-05-21T23:00:00.000Z',
    lineup,
  });
}

/** Builds a slot input that fits the default festival's Friday. */
export function buildFestivalSlotInput(artist, fields = {}) {
  return buildSlotInput(artist, {
    stage: 'River Stage',
    startAt: '2027-05-21T19:00:00.000Z',
    endAt: '2027-05-21T19:40:00.000Z',
    ...fields,
  });
}

export async function createSetlist(server, fields = {}) {
  const artistId = fields.artistId ?? (await createArtist(server)).id;
  const performanceId = fields.performanceId ?? (await createPerformance(server)).id;
  return createEntity(server, 'setlists', {
    artistId,
    performanceId,
    songs: [{ order: 1, title: 'Gulls' }],
    ...fields,
  });
}

export function createNewsItem(server, fields = {}) {
  return createEntity(server, 'news', {
    title: 'Low Sun adds a stage',
    summary: 'Sixteen more acts join the bill.',
    body: 'The Boathouse opens on Friday.',
    publishedAt: '2027-05-14T09:00:00.000Z',
    ...fields,
  });
}
