import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

/** The query parameters of `GET Path`. */
export type QueryOf<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Query } };
}
  ? NonNullable<Query>
  : never;

/** The success body of `Method Path`. */
export type ResponseOf<
  Path extends keyof paths,
  Method extends keyof paths[Path] = 'get',
> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? Responses[keyof Responses & (200 | 201)] extends { content: { 'application/json': infer Body } }
    ? Body
    : never
  : never;

export type Page<Item> = Omit<ResponseOf<'/albums'>, 'items'> & { items: Item[] };

export type Album = ApiSchemas['Album'];
export type Artist = ApiSchemas['Artist'];
export type ArtistSummary = ApiSchemas['ArtistSummary'];
export type ChangeSet = ApiSchemas['ChangeSet'];
export type EntityReference = ApiSchemas['EntityReference'];
export type EntityType = ApiSchemas['EntityType'];
export type Festival = ApiSchemas['Festival'];
export type LineupSlot = ApiSchemas['LineupSlot'];
export type NewsItem = ApiSchemas['NewsItem'];
export type NewsSummary = ApiSchemas['NewsSummary'];
export type Performance = ApiSchemas['Performance'];
export type Setlist = ApiSchemas['Setlist'];
export type Song = ApiSchemas['Song'];
export type SyncPage = ApiSchemas['SyncPage'];
export type SyncWindow = ApiSchemas['SyncWindow'];
export type Venue = ApiSchemas['Venue'];

export type AuthResult = ApiSchemas['AuthResult'];
export type Favorite = ApiSchemas['Favorite'];
export type LeadMin = User['defaultLeadMin'];
export type Ticket = ApiSchemas['Ticket'];
export type TimetablePick = ApiSchemas['TimetablePick'];
export type User = ApiSchemas['User'];
