import type {
  Album,
  ApiSchemas,
  Artist,
  EntityType,
  Festival,
  NewsItem,
  Performance,
  QueryOf,
  ResponseOf,
  Setlist,
  Venue,
} from '../../services/api/types';

export interface EntitiesByType {
  artist: Artist;
  venue: Venue;
  album: Album;
  performance: Performance;
  festival: Festival;
  setlist: Setlist;
  news: NewsItem;
}

export type CatalogEntity = EntitiesByType[EntityType];

export type EntityInput = ApiSchemas[
  | 'ArtistInput'
  | 'VenueInput'
  | 'AlbumInput'
  | 'PerformanceInput'
  | 'FestivalInput'
  | 'SetlistInput'
  | 'NewsItemInput'];

export type EntitySummary = ApiSchemas['EntitySummary'];
export type EntityKey = Pick<EntitySummary, 'entityType' | 'id'>;
export type EntityCounts = ApiSchemas['EditorOverview']['counts'][number];
export type EntityDetail = Omit<ResponseOf<'/editor/albums/{id}/detail'>, 'entity'> & {
  entity: CatalogEntity;
};
export type SimilarQuery = QueryOf<'/editor/similar'>;
export type SummaryQuery = QueryOf<'/editor/summaries'>;
export type TimetableImportResult = ApiSchemas['TimetableImportResult'];

/** The rows in pasted text. `error`, in the user's words, says why they cannot be used. */
export interface PasteResult<Row> {
  rows: Row[];
  error?: string;
}
