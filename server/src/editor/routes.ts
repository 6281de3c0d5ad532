import { sql } from 'drizzle-orm';
import { matchesAlbumQuery } from '../albums/queries.ts';
import { albumResource } from '../albums/routes.ts';
import { artistResource } from '../artists/routes.ts';
import { artists } from '../artists/tables.ts';
import { containsSearchText } from '../database/conditions.ts';
import { festivalResource } from '../festivals/routes.ts';
import { festivals } from '../festivals/tables.ts';
import type { Route } from '../http/defineRoute.ts';
import { newsResource } from '../news/routes.ts';
import { newsItems } from '../news/tables.ts';
import { performanceResource } from '../performances/routes.ts';
import { performances } from '../performances/tables.ts';
import { setlistResource } from '../setlists/routes.ts';
import { venueResource } from '../venues/routes.ts';
import { venues } from '../venues/tables.ts';
import { createEditorRoutes } from './createEditorRoutes.ts';

export const editorRoutes: Route[] = [
  ...createEditorRoutes(artistResource, query => containsSearchText(artists.searchText, query)),
  ...createEditorRoutes(venueResource, query => containsSearchText(venues.searchText, query)),
  ...createEditorRoutes(albumResource, matchesAlbumQuery),
  ...createEditorRoutes(performanceResource, query =>
    containsSearchText(performances.searchText, query),
  ),
  ...createEditorRoutes(festivalResource, query => containsSearchText(festivals.searchText, query)),
  ...createEditorRoutes(newsResource, query => containsSearchText(newsItems.searchText, query)),
  ...createEditorRoutes(
    setlistResource,
    query => sql`(
      setlists.artist_id in (select id from artists where ${containsSearchText(artists.searchText, query)})
      or setlists.performance_id in (select id from performances where ${containsSearchText(performances.searchText, query)}))`,
  ),
];
