import type { ApiSchemas, LineupSlot } from '../../services/api/types';
import {
  FAVORITE_ALBUM_TITLES,
  FAVORITE_ARTIST_NAMES,
  FAVORITE_SHOWS,
  FAVORITE_VENUE_NAMES,
  PICKS,
  TICKETS,
  type SlotKey,
} from './data/member';
import { getArtistSlot } from './getArtistSlot';
import { createSampleId, getByName } from './sampleFields';
import type { Catalog } from './types';

interface MemberRequest {
  method: 'PUT';
  path: string;
  body?: ApiSchemas['TicketInput'];
}

/** Returns the requests that save the test member's favorites, picks and tickets. */
export function buildMemberRequests(catalog: Catalog, now: Date): MemberRequest[] {
  const { artists, venues, albums } = catalog;
  const getSlot = ([artistName, dayOffset]: SlotKey): LineupSlot =>
    getArtistSlot(catalog, artistName, now, dayOffset);

  const paths = [
    ...FAVORITE_ARTIST_NAMES.map(name => `/favorites/artist/${getByName(artists, name).id}`),
    ...FAVORITE_VENUE_NAMES.map(name => `/favorites/venue/${getByName(venues, name).id}`),
    ...FAVORITE_ALBUM_TITLES.map(title => `/favorites/album/${getByName(albums, title).id}`),
    ...FAVORITE_SHOWS.map(show => `/favorites/performance/${getSlot(show).performanceId}`),
    ...PICKS.map(pick => `/picks/${getSlot(pick).id}`),
  ];
  return [
    ...paths.map((path): MemberRequest => ({ method: 'PUT', path })),
    ...TICKETS.map(({ show, ...fields }, index): MemberRequest => ({
      method: 'PUT',
      path: `/tickets/${createSampleId('ticket', index)}`,
      body: { ...fields, performanceId: getSlot(show).performanceId },
    })),
  ];
}
