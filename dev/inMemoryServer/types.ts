import type { ApiSchemas } from '../../services/api/types';
import type { Catalog } from '../sampleCatalog/types';

export type ResourceName = keyof Catalog;
export type CatalogEntity = Catalog[ResourceName][number];

export interface ApiRequest {
  method: string;
  path: string;
  query?: URLSearchParams;
  /** Parsed JSON. It is not validated. */
  body?: unknown;
  token?: string | null;
}

export interface ApiResponse {
  status: number;
  body: unknown;
}

export interface Account {
  user: ApiSchemas['User'];
  password: string;
  /** By target id. */
  favorites: Map<string, ApiSchemas['Favorite']>;
  /** By lineup slot id. */
  picks: Map<string, ApiSchemas['TimetablePick']>;
  tickets: Map<string, ApiSchemas['Ticket']>;
  /** No route adds to `notifications` or `pushes`; tests do. */
  notifications: Map<string, ApiSchemas['MemberNotification']>;
  pushes: Map<string, ApiSchemas['PushMessage']>;
}

export interface ApiState {
  catalog: Catalog;
  /** By user id. */
  accounts: Map<string, Account>;
  /** User ids by session token. */
  sessions: Map<string, string>;
  /** User ids by device token. */
  devices: Map<string, string>;
  feedback: Map<string, ApiSchemas['Feedback']>;
  getNow: () => Date;
  generateId: () => string;
}

export interface RouteRequest extends Pick<ApiRequest, 'body' | 'token'> {
  query: URLSearchParams;
  /** The path's `{id}` segment, or an empty string if the route has none. */
  id: string;
}

/** Handlers by `METHOD /path`. A handler returns the response body, or nothing for 204. */
export type Routes = Record<string, (request: RouteRequest) => unknown>;
