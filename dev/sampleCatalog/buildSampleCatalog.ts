import { buildAlbums } from './builders/buildAlbums';
import { buildArtists } from './builders/buildArtists';
import { buildFestivals } from './builders/buildFestivals';
import { buildNews } from './builders/buildNews';
import { buildPerformances } from './builders/buildPerformances';
import { buildSetlists } from './builders/buildSetlists';
import { buildVenues } from './builders/buildVenues';
import type { Catalog } from './types';

/** Returns an invented music scene. It depends only on the local date of `now`. */
export function buildSampleCatalog(now: Date): Catalog {
  const artists = buildArtists(now);
  const venues = buildVenues(now);
  const albums = buildAlbums(artists, now);
  const festivals = buildFestivals(venues, now);
  const performances = buildPerformances({ artists, venues, festivals }, now);
  const setlists = buildSetlists({ artists, performances }, now);
  for (const performance of performances) {
    performance.hasSetlist = setlists.some(setlist => setlist.performanceId === performance.id);
  }
  const news = buildNews({ artists, venues, albums, performances, festivals }, now);
  return { artists, venues, albums, performances, festivals, setlists, news };
}
