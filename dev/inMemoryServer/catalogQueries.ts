import { deburr, omit, orderBy, sortBy } from 'es-toolkit';
import type { Album, Artist, ArtistSummary, Performance } from '../../services/api/types';
import type { Catalog } from '../sampleCatalog/types';
import type { CatalogEntity, ResourceName } from './types';

export const RESOURCE_NAMES: ResourceName[] = [
  'artists',
  'venues',
  'albums',
  'performances',
  'festivals',
  'setlists',
  'news',
];

export function filterPublished<Entity extends CatalogEntity>(entities: Entity[]): Entity[] {
  return entities.filter(entity => entity.published);
}

export function summarizeArtist(artist: Artist): ArtistSummary {
  return omit(artist, ['bio', 'members']);
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

export function includesText(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText));
}

/** Returns whether each parameter that is present in `query` passes its predicate. */
export function matchesFilters(
  query: URLSearchParams,
  predicates: Record<string, (value: string) => boolean>,
): boolean {
  return Object.entries(predicates).every(
    ([name, predicate]) => !query.has(name) || query.getAll(name).some(predicate),
  );
}

function listAlbums(catalog: Catalog, query: URLSearchParams): Album[] {
  const albums = catalog.albums.filter(album => {
    const artistIds = [album.artistId, ...album.additionalArtistIds];
    const artists = catalog.artists.filter(artist => artistIds.includes(artist.id));
    const names = [
      album.title,
      ...artists.map(artist => artist.name),
      ...album.tracks.map(track => track.title),
    ];
    return matchesFilters(query, {
      q: searchText => names.some(name => includesText(name, searchText)),
      artistId: id => artistIds.includes(id),
      genre: genre => artists.some(artist => artist.genre === genre),
      releaseType: releaseType => album.releaseType === releaseType,
      maxReleaseDate: date => album.releaseDate <= date,
    });
  });
  return orderBy(albums, ['releaseDate'], ['desc']);
}

function listPerformances(catalog: Catalog, query: URLSearchParams): Performance[] {
  const performances = catalog.performances.filter(performance =>
    matchesFilters(query, {
      festivalId: id => performance.festivalId === id,
      artistId: id => performance.lineup.some(slot => slot.artistId === id),
      venueId: id => performance.venueId === id,
      minStartAt: instant => Date.parse(performance.startAt) >= Date.parse(instant),
      maxStartAt: instant => Date.parse(performance.startAt) < Date.parse(instant),
    }),
  );
  return orderBy(performances, ['startAt'], [query.get('direction') === 'desc' ? 'desc' : 'asc']);
}

/** Returns the entities that match `query`, drafts included, in the real server's order. */
export function listEntities(
  catalog: Catalog,
  resourceName: ResourceName,
  query: URLSearchParams,
): CatalogEntity[] {
  switch (resourceName) {
    case 'artists':
      return sortBy(catalog.artists, ['name']);
    case 'venues':
      return sortBy(catalog.venues, ['name']);
    case 'albums':
      return listAlbums(catalog, query);
    case 'performances':
      return listPerformances(catalog, query);
    case 'festivals':
      return sortBy(catalog.festivals, ['startDate']);
    case 'setlists':
      return catalog.setlists.filter(setlist =>
        matchesFilters(query, { performanceId: id => setlist.performanceId === id }),
      );
    case 'news':
      return orderBy(catalog.news, ['publishedAt'], ['desc']);
  }
}
