import type { Album, Artist } from '../../../services/api/types';
import { OLDER_ALBUMS } from '../data/albums/older';
import { PAST_HALF_YEAR_ALBUMS } from '../data/albums/pastHalfYear';
import { PAST_MONTH_ALBUMS } from '../data/albums/pastMonth';
import { PAST_QUARTER_ALBUMS } from '../data/albums/pastQuarter';
import { PAST_YEAR_ALBUMS } from '../data/albums/pastYear';
import { UPCOMING_ALBUMS } from '../data/albums/upcoming';
import {
  buildCatalogFields,
  buildExampleUrl,
  getArtworkUrl,
  getByName,
  getRelativeDate,
} from '../sampleFields';
import type { AlbumSeed } from '../types';

const ALBUMS = [
  UPCOMING_ALBUMS,
  PAST_MONTH_ALBUMS,
  PAST_QUARTER_ALBUMS,
  PAST_HALF_YEAR_ALBUMS,
  PAST_YEAR_ALBUMS,
  OLDER_ALBUMS,
].flat();
const STREAMING_SERVICES = ['Bandcamp', 'Spotify', 'Apple Music', 'YouTube Music'];

function parseTrackList(trackList: string): Album['tracks'] {
  return trackList.split(' | ').map((track, index) => {
    const [, title, minutes, seconds] = /^(.+) (\d+):(\d\d)$/.exec(track) ?? [];
    if (!title) {
      throw new Error(`Expected "Title m:ss" in trackList, received "${track}"`);
    }
    return { no: index + 1, title, durationSeconds: Number(minutes) * 60 + Number(seconds) };
  });
}

function buildLinks(seed: AlbumSeed, linkCount: number): Album['links'] {
  return STREAMING_SERVICES.slice(0, linkCount).map(label => ({
    label,
    url: buildExampleUrl(label, seed.artistName, seed.title),
  }));
}

export function buildAlbums(artists: Artist[], now: Date): Album[] {
  return ALBUMS.map((seed, index) => ({
    ...buildCatalogFields('album', index, now, seed.isDraft),
    artistId: getByName(artists, seed.artistName).id,
    additionalArtistIds: (seed.additionalArtistNames ?? []).map(
      name => getByName(artists, name).id,
    ),
    title: seed.title,
    releaseDate: getRelativeDate(now, seed.dayOffset),
    releaseType: seed.releaseType,
    recordLabel: seed.recordLabel,
    description: seed.description,
    coverUrl: getArtworkUrl('cover', seed.coverNumber),
    tracks: parseTrackList(seed.trackList),
    links: buildLinks(seed, (index % STREAMING_SERVICES.length) + 1),
    externalId: null,
  }));
}
