// Each builder returns a valid entity. `fields` overrides the defaults, which refer to each other.

/** A Friday evening. */
export const TEST_NOW = '2027-05-14T18:45:00.000Z';
export const TEST_TODAY = '2027-05-14';

const CATALOG_FIELDS = { published: true, updatedAt: '2027-05-01T00:00:00.000Z' };

/** Returns the range from `startTime` to `endTime` on `date`, in UTC. */
export function buildTimeRange(date, startTime = '19:00', endTime = '22:00') {
  return { startAt: `${date}T${startTime}:00.000Z`, endAt: `${date}T${endTime}:00.000Z` };
}

export function buildArtist(fields = {}) {
  return {
    ...CATALOG_FIELDS,
    id: 'artist-1',
    name: 'Paper Harbor',
    genre: 'Dream pop',
    photoUrl: null,
    bio: '',
    members: [],
    ...fields,
  };
}

export function buildVenue(fields = {}) {
  return {
    ...CATALOG_FIELDS,
    id: 'venue-1',
    name: 'Club Meridian',
    addressText: '48 Canal Street',
    city: 'Port Ellery',
    lat: 53.48,
    lng: -2.24,
    capacity: 350,
    photoUrl: null,
    timeZone: 'UTC',
    ...fields,
  };
}

export function buildAlbum(fields = {}) {
  return {
    ...CATALOG_FIELDS,
    id: 'album-1',
    artistId: 'artist-1',
    additionalArtistIds: [],
    title: 'Slow Ferry',
    releaseDate: TEST_TODAY,
    releaseType: 'album',
    recordLabel: '',
    description: '',
    coverUrl: null,
    tracks: [],
    links: [],
    externalId: null,
    ...fields,
  };
}

export function buildSlot(fields = {}) {
  return {
    id: 'slot-1',
    performanceId: 'performance-1',
    artistId: 'artist-1',
    stage: null,
    startAt: '2027-05-14T20:30:00.000Z',
    endAt: '2027-05-14T22:00:00.000Z',
    order: 0,
    ...fields,
  };
}

/** By default tonight's gig, from 19:30 to 22:00. */
export function buildPerformance({ id = 'performance-1', lineup = [], ...fields } = {}) {
  return {
    ...CATALOG_FIELDS,
    id,
    title: 'Friday Session',
    type: 'gig',
    status: 'scheduled',
    venueId: 'venue-1',
    startAt: '2027-05-14T19:30:00.000Z',
    endAt: '2027-05-14T22:00:00.000Z',
    priceText: '',
    ticketUrl: null,
    ticketOpenAt: null,
    posterUrl: null,
    festivalId: null,
    festivalDate: null,
    hasSetlist: false,
    lineup: lineup.map(slot => ({ ...slot, performanceId: id })),
    ...fields,
  };
}

/** By default from next Friday, 21 May, to Sunday. */
export function buildFestival(fields = {}) {
  return {
    ...CATALOG_FIELDS,
    id: 'festival-1',
    name: 'Low Sun Festival',
    startDate: '2027-05-21',
    endDate: '2027-05-23',
    venueId: 'venue-1',
    stages: ['Stage A', 'Stage B'],
    posterUrl: null,
    ...fields,
  };
}

/** By default the Friday of the default festival. */
export function buildFestivalDay(fields = {}) {
  return buildPerformance({
    id: 'festival-day-1',
    title: 'Low Sun Festival: Friday',
    type: 'festival',
    festivalId: 'festival-1',
    festivalDate: '2027-05-21',
    startAt: '2027-05-21T12:00:00.000Z',
    endAt: '2027-05-22T02:00:00.000Z',
    ...fields,
  });
}

export function buildSetlist(fields = {}) {
  return {
    ...CATALOG_FIELDS,
    id: 'setlist-1',
    performanceId: 'performance-1',
    artistId: 'artist-1',
    songs: [],
    ...fields,
  };
}

export function buildNewsItem(fields = {}) {
  return {
    ...CATALOG_FIELDS,
    id: 'news-1',
    title: 'Low Sun adds a stage',
    summary: 'Sixteen more acts join the bill.',
    body: 'The Boathouse opens on Friday.',
    publishedAt: '2027-05-13T09:00:00.000Z',
    relatedIds: [],
    related: [],
    ...fields,
  };
}

export function buildTicket(fields = {}) {
  const { id: performanceId, title, startAt, endAt, status } = buildPerformance();
  return {
    id: 'ticket-1',
    performanceId,
    seatText: 'Standing',
    bookingNo: null,
    note: null,
    createdAt: TEST_NOW,
    performance: {
      title,
      startAt,
      endAt,
      status,
      venueName: 'Club Meridian',
      artworkUrl: null,
      isListed: true,
    },
    ...fields,
  };
}

/** By default unread, and says that the default performance moved from 19:30 to 20:30. */
export function buildUpdate(fields = {}) {
  return {
    id: 'update-1',
    kind: 'time_changed',
    title: 'Friday Session',
    body: 'The start time changed.',
    subjectType: 'performance',
    subjectId: 'performance-1',
    imageUrl: null,
    startAt: '2027-05-14T20:30:00.000Z',
    previousStartAt: '2027-05-14T19:30:00.000Z',
    createdAt: '2027-05-14T18:00:00.000Z',
    isRead: false,
    ...fields,
  };
}
