import { compact } from 'es-toolkit';
import type { Album, ArtistSummary } from '../services/api/types';
import { addDaysToDate, compareStrings, countDaysBetween } from './dates';
import { normalizeSearchText } from './normalizeSearchText';
import type { ArtistsById } from './performances';

const RECENT_RELEASE_DAYS = 30;

const nameCollator = new Intl.Collator();

export interface AlbumFilters {
  isFavoriteArtistsOnly: boolean;
  releaseType: Album['releaseType'] | null;
  genre: string | null;
}

export const NO_ALBUM_FILTERS: AlbumFilters = {
  isFavoriteArtistsOnly: false,
  releaseType: null,
  genre: null,
};

export function hasAlbumFilters(filters: AlbumFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** A split release belongs to each of its artists. */
export function getAlbumArtistIds(album: Album): string[] {
  return [album.artistId, ...album.additionalArtistIds];
}

export function getAlbumArtists(album: Album, artistsById: ArtistsById): ArtistSummary[] {
  return compact(getAlbumArtistIds(album).map(artistId => artistsById[artistId]));
}

export function getAlbumArtistNames(album: Album, artistsById: ArtistsById): string {
  return getAlbumArtists(album, artistsById)
    .map(artist => artist.name)
    .join(', ');
}

export function isReleased(album: Album, today: string): boolean {
  return album.releaseDate <= today;
}

/** Returns the albums released today or in the 29 days before. */
export function filterRecentAlbums(albums: Album[], today: string): Album[] {
  const minReleaseDate = addDaysToDate(today, 1 - RECENT_RELEASE_DAYS);
  return albums.filter(album => album.releaseDate >= minReleaseDate && isReleased(album, today));
}

/** Sorts by release date, then artist, then title. */
export function sortAlbums(
  albums: Album[],
  artistsById: ArtistsById,
  dateOrder: 'asc' | 'desc',
): Album[] {
  const dateSign = dateOrder === 'asc' ? 1 : -1;
  const getArtistName = (album: Album): string => artistsById[album.artistId]?.name ?? '';
  return [...albums].sort(
    (first, second) =>
      dateSign * compareStrings(first.releaseDate, second.releaseDate) ||
      nameCollator.compare(getArtistName(first), getArtistName(second)) ||
      nameCollator.compare(first.title, second.title),
  );
}

/** Returns `thisWeek`, `lastWeek`, `nextWeek` (7 days each), or the month as `yyyy-MM`. */
export function getReleaseGroup(releaseDate: string, today: string): string {
  const dayCount = Math.abs(countDaysBetween(today, releaseDate));
  if (dayCount < 7) {
    return 'thisWeek';
  }
  if (dayCount < 14) {
    return releaseDate < today ? 'lastWeek' : 'nextWeek';
  }
  return releaseDate.slice(0, 7);
}

export function matchesAlbumFilters(
  album: Album,
  filters: AlbumFilters,
  artistsById: ArtistsById,
  favoriteArtistIds: string[],
): boolean {
  const artists = getAlbumArtists(album, artistsById);
  return (
    (!filters.releaseType || album.releaseType === filters.releaseType) &&
    (!filters.genre || artists.some(artist => artist.genre === filters.genre)) &&
    (!filters.isFavoriteArtistsOnly ||
      artists.some(artist => favoriteArtistIds.includes(artist.id)))
  );
}

/** Returns the album, artist and track names, normalized, one on each line. */
export function buildAlbumSearchText(album: Album, artistsById: ArtistsById): string {
  const names = [
    album.title,
    getAlbumArtistNames(album, artistsById),
    ...album.tracks.map(track => track.title),
  ];
  return names.map(normalizeSearchText).join('\n');
}

/** Returns the total length, or null unless every track has a length. */
export function getAlbumDurationSeconds({ tracks }: Album): number | null {
  const durations = compact(tracks.map(track => track.durationSeconds));
  const isComplete = tracks.length > 0 && durations.length === tracks.length;
  return isComplete ? durations.reduce((total, duration) => total + duration) : null;
}
