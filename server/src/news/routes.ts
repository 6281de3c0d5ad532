import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import type { Route } from '../http/defineRoute.ts';
import { instantSchema } from '../http/fieldSchemas.ts';
import { findNewsItems, findVisibleNewsItems, saveNewsItem } from './queries.ts';
import {
  newsItemInputSchema,
  newsItemSchema,
  type NewsItem,
  type NewsItemInput,
} from './schemas.ts';
import { newsItems } from './tables.ts';

export const newsResource: CatalogResource<NewsItem, NewsItemInput> = {
  entityType: 'news',
  path: 'news',
  table: newsItems,
  schema: newsItemSchema,
  inputSchema: newsItemInputSchema,
  finders: { public: findVisibleNewsItems, editor: findNewsItems },
  saveEntity: saveNewsItem,
};

export const newsRoutes: Route[] = createPublicRoutes(newsResource, {
  querySchema: listQuerySchema,
  getOrder: () => ({
    column: newsItems.publishedAt,
    direction: 'desc',
    valueSchema: instantSchema,
    getValue: newsItem => newsItem.publishedAt,
  }),
});
