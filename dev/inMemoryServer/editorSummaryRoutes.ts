import { orderBy } from 'es-toolkit';
import type { EntitySummary } from '../../domain/editor/types';
import type { ApiSchemas, EntityType } from '../../services/api/types';
import { listEntityReferences } from '../sampleCatalog/listEntityReferences';
import type { Catalog } from '../sampleCatalog/types';
import { includesText, matchesFilters, RESOURCE_NAMES } from './catalogQueries';
import { getById, getPage } from './responses';
import type { ApiState, CatalogEntity, ResourceName, Routes } from './types';

const ENTITY_TYPES_BY_RESOURCE: Record<ResourceName, EntityType> = {
  artists: 'artist',
  venues: 'venue',
  albums: 'album',
  performances: 'performance',
  festivals: 'festival',
  setlists: 'setlist',
  news: 'news',
};

function listSummaries(catalog: Catalog): EntitySummary[] {
  const referencesById = new Map(listEntityReferences(catalog).map(item => [item.id, item]));

  function summarizeEntity(entityType: EntityType, entity: CatalogEntity): EntitySummary {
    const artistName =
      'artistId' in entity ? referencesById.get(entity.artistId)?.title : undefined;
    const venue = catalog.venues.find(
      ({ id }) => id === ('venueId' in entity ? entity.venueId : entity.id),
    );
    return {
      entityType,
      id: entity.id,
      title: 'title' in entity ? entity.title : `${artistName ?? ''} setlist`,
      imageUrl: null,
      ...referencesById.get(entity.id),
      published: entity.published,
      updatedAt: entity.updatedAt,
      subtitle: artistName ?? ('venueId' in entity ? venue?.name : venue?.city) ?? '',
      startDate: 'releaseDate' in entity ? entity.releaseDate : null,
      startAt: 'startAt' in entity ? entity.startAt : null,
      timeZone: venue?.timeZone ?? null,
      isCancelled: 'status' in entity && entity.status === 'cancelled',
      hiddenBy: [],
      draftPartCount: 0,
    };
  }

  return RESOURCE_NAMES.flatMap(resourceName =>
    catalog[resourceName].map(entity =>
      summarizeEntity(ENTITY_TYPES_BY_RESOURCE[resourceName], entity),
    ),
  );
}

/** Visibility does not cascade here, so no draft ever hides another entity. */
export function createEditorSummaryRoutes({ catalog, accounts }: ApiState): Routes {
  const findSummaries = (query: URLSearchParams): EntitySummary[] =>
    orderBy(listSummaries(catalog), ['updatedAt'], ['desc']).filter(summary =>
      matchesFilters(query, {
        entityType: entityType => summary.entityType === entityType,
        q: searchText => includesText(summary.title, searchText),
        title: title => includesText(summary.title, title),
        visibility: visibility => visibility === 'draft' && !summary.published,
        festivalId: festivalId =>
          catalog.performances.some(day => day.id === summary.id && day.festivalId === festivalId),
      }),
    );

  const routes: Routes = {
    'GET /editor/overview': (): ApiSchemas['EditorOverview'] => ({
      counts: RESOURCE_NAMES.map(resourceName => ({
        entityType: ENTITY_TYPES_BY_RESOURCE[resourceName],
        totalCount: catalog[resourceName].length,
        draftCount: catalog[resourceName].filter(entity => !entity.published).length,
        hiddenCount: 0,
      })),
      defaultTimeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    'GET /editor/summaries': ({ query }) => getPage(findSummaries(query), query),
    'GET /editor/similar': ({ query }) => findSummaries(query),
    'GET /editor/blocking-drafts': () => [],
    'GET /editor/performances/{id}/member-counts': ({ id }): ApiSchemas['MemberCounts'] => {
      const { lineup } = getById(catalog.performances, id);
      const members = [...accounts.values()];
      return {
        ticketHolderCount: members.filter(({ tickets }) =>
          [...tickets.values()].some(ticket => ticket.performanceId === id),
        ).length,
        pickerCount: members.filter(({ picks }) => lineup.some(slot => picks.has(slot.id))).length,
      };
    },
  };
  for (const resourceName of RESOURCE_NAMES) {
    routes[`GET /editor/${resourceName}/{id}/detail`] = ({ id }) => {
      const entity = getById<CatalogEntity>(catalog[resourceName], id);
      const references = listSummaries(catalog);
      return { entity, summary: getById(references, id), references };
    };
  }
  return routes;
}
