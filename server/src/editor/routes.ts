import { compact } from 'es-toolkit';
import { z } from 'zod';
import { albumResource } from '../albums/routes.ts';
import { artistResource } from '../artists/routes.ts';
import { entityReferenceSchema } from '../catalog/schemas.ts';
import { writeCatalog } from '../catalog/writeCatalog.ts';
import { festivalResource } from '../festivals/routes.ts';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { idParamsSchema } from '../http/fieldSchemas.ts';
import { createPageSchema } from '../http/pagination.ts';
import { newsResource } from '../news/routes.ts';
import { performanceResource } from '../performances/routes.ts';
import { setlistResource } from '../setlists/routes.ts';
import { venueResource } from '../venues/routes.ts';
import { countPerformanceMembers, memberCountsSchema } from './countPerformanceMembers.ts';
import { createEditorRoutes } from './createEditorRoutes.ts';
import { findBlockingDrafts, publishDrafts } from './drafts.ts';
import {
  entitySummarySchema,
  overviewSchema,
  publicationInputSchema,
  similarQuerySchema,
  summaryQuerySchema,
} from './schemas.ts';
import { countEntities, findSimilarSummaries, findSummaryPage } from './summaries.ts';

export const editorRoutes: Route[] = [
  ...createEditorRoutes(artistResource),
  ...createEditorRoutes(venueResource),
  ...createEditorRoutes(albumResource, album => [album.artistId, ...album.additionalArtistIds]),
  ...createEditorRoutes(performanceResource, ({ venueId, festivalId, lineup }) =>
    compact([venueId, festivalId, ...lineup.map(slot => slot.artistId)]),
  ),
  ...createEditorRoutes(festivalResource, festival => [festival.venueId]),
  ...createEditorRoutes(newsResource, newsItem => newsItem.relatedIds),
  ...createEditorRoutes(setlistResource, setlist => [setlist.performanceId, setlist.artistId]),
  defineRoute({
    method: 'get',
    path: '/editor/overview',
    summary: 'Count the entities of each type, with their drafts and hidden ones',
    permission: 'editor',
    response: overviewSchema,
    handle: async (_input, { database, config }) => ({
      counts: await countEntities(database),
      defaultTimeZone: config.TIME_ZONE,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/editor/summaries',
    summary: 'List summaries of one entity type with drafts, last edited first',
    permission: 'editor',
    query: summaryQuerySchema,
    response: createPageSchema(entitySummarySchema),
    handle: ({ query }, { database }) => findSummaryPage(database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/editor/similar',
    summary: 'List entities whose title resembles the given one',
    permission: 'editor',
    query: similarQuerySchema,
    response: z.array(entitySummarySchema),
    handle: ({ query }, { database }) => findSimilarSummaries(database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/editor/blocking-drafts',
    summary: 'List the drafts that hide an entity or a part of it',
    permission: 'editor',
    query: entityReferenceSchema.pick({ entityType: true, id: true }),
    response: z.array(entityReferenceSchema),
    handle: ({ query }, { database }) => findBlockingDrafts(database, query.entityType, query.id),
  }),
  defineRoute({
    method: 'post',
    path: '/editor/publications',
    summary: 'Publish draft artists, venues, festivals and performances in one transaction',
    permission: 'editor',
    body: publicationInputSchema,
    handle: ({ body }, dependencies) =>
      writeCatalog(dependencies, write => publishDrafts(write, body.ids)),
  }),
  defineRoute({
    method: 'get',
    path: '/editor/performances/{id}/member-counts',
    summary: 'Count the members who have tickets or picks for a performance',
    permission: 'editor',
    params: idParamsSchema,
    response: memberCountsSchema,
    handle: ({ params }, { database }) => countPerformanceMembers(database, params.id),
  }),
];
