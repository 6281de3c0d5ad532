import { isAfter, isBefore, startOfHour, subDays } from 'date-fns';
import { omit } from 'es-toolkit';
import type { ApiSchemas, SyncPage } from '../../services/api/types';
import type { Catalog } from '../sampleCatalog/types';
import {
  filterPublished,
  includesText,
  listEntities,
  matchesFilters,
  RESOURCE_NAMES,
  summarizeArtist,
} from './catalogQueries';
import { getById, getPage } from './responses';
import type { ApiState, CatalogEntity, Routes } from './types';

const ENDED_EVENT_DAYS = 7;
const ALBUM_DAYS = 120;
const NEWS_DAYS = 60;

/** Every page is a sync from the start, so no change log is needed. */
function buildSyncPage(catalog: Catalog, now: Date): SyncPage {
  const currentHour = startOfHour(now);
  const minEndAt = subDays(currentHour, ENDED_EVENT_DAYS).toISOString();
  const minReleaseDate = subDays(currentHour, ALBUM_DAYS).toISOString().slice(0, 10);
  const minPublishedAt = subDays(currentHour, NEWS_DAYS).toISOString();
  return {
    changes: {
      artists: filterPublished(catalog.artists).map(summarizeArtist),
      venues: filterPublished(catalog.venues),
      albums: filterPublished(catalog.albums).filter(album => album.releaseDate >= minReleaseDate),
      performances: filterPublished(catalog.performances).filter(
        performance => !isBefore(performance.endAt, minEndAt),
      ),
      festivals: filterPublished(catalog.festivals).filter(
        festival => festival.endDate >= minEndAt.slice(0, 10),
      ),
      news: filterPublished(catalog.news)
        .filter(newsItem => !isBefore(newsItem.publishedAt, minPublishedAt))
        .map(newsItem => omit(newsItem, ['body', 'relatedIds', 'related'])),
      deletions: [],
    },
    cursor: 'in-memory',
    hasMore: false,
    isReset: true,
    window: { minEndAt, minReleaseDate, minPublishedAt },
  };
}

function searchCatalog(catalog: Catalog, searchText: string): ApiSchemas['SearchResults'] {
  return {
    performances: filterPublished(catalog.performances).filter(({ title }) =>
      includesText(title, searchText),
    ),
    artists: filterPublished(catalog.artists)
      .filter(({ name }) => includesText(name, searchText))
      .map(summarizeArtist),
    venues: filterPublished(catalog.venues).filter(({ name }) => includesText(name, searchText)),
  };
}

export function createCatalogRoutes({ catalog, getNow }: ApiState): Routes {
  const routes: Routes = {
    'GET /catalog/changes': () => buildSyncPage(catalog, getNow()),
    'GET /search': ({ query }) => searchCatalog(catalog, query.get('q') ?? ''),
  };
  for (const resourceName of RESOURCE_NAMES) {
    routes[`GET /${resourceName}`] = ({ query }) => {
      const entities = listEntities(catalog, resourceName, query).filter(entity =>
        matchesFilters(query, { updatedSince: instant => isAfter(entity.updatedAt, instant) }),
      );
      return getPage(filterPublished(entities), query);
    };
    routes[`GET /${resourceName}/{id}`] = ({ id }) =>
      getById(filterPublished<CatalogEntity>(catalog[resourceName]), id);
  }
  return routes;
}
