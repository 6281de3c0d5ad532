import {
  createEntityAdapter,
  createSlice,
  current,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ChangeSet, EntityType, SyncPage, SyncWindow } from '../../services/api/types';

export const COLLECTION_ENTITY_TYPES = {
  artists: 'artist',
  venues: 'venue',
  albums: 'album',
  performances: 'performance',
  festivals: 'festival',
  news: 'news',
} as const satisfies Record<Exclude<keyof ChangeSet, 'deletions'>, EntityType>;

export type CollectionName = keyof typeof COLLECTION_ENTITY_TYPES;
export const COLLECTION_NAMES = Object.keys(COLLECTION_ENTITY_TYPES) as CollectionName[];

/** What the collections are complete up to. */
export interface SyncCheckpoint {
  /** Without it, the next sync replaces the catalog. */
  cursor?: string;
  window: SyncWindow;
  syncedAt: string;
}

export type CatalogState = {
  [Name in CollectionName]: EntityState<ChangeSet[Name][number], string>;
} & {
  /** Null until the first sync completes. */
  checkpoint: SyncCheckpoint | null;
};

type Collection = EntityState<{ id: string }, string>;

const adapter = createEntityAdapter<{ id: string }>();
const emptyCollection = { ids: [], entities: {} };

const initialState: CatalogState = {
  artists: emptyCollection,
  venues: emptyCollection,
  albums: emptyCollection,
  performances: emptyCollection,
  festivals: emptyCollection,
  news: emptyCollection,
  checkpoint: null,
};

function applySyncPage(state: CatalogState, { changes, isReset }: SyncPage): void {
  for (const name of COLLECTION_NAMES) {
    const collection: Collection = state[name];
    if (isReset) {
      adapter.removeAll(collection);
    }
    if (changes) {
      adapter.setMany(collection, changes[name]);
      adapter.removeMany(
        collection,
        changes.deletions.map(deletion => deletion.id),
      );
    }
  }
}

function evictEntities<Entity extends { id: string }>(
  collection: EntityState<Entity, string>,
  isExpired: (entity: Entity) => boolean,
): void {
  const expiredIds = Object.values(current(collection).entities)
    .filter(isExpired)
    .map(entity => entity.id);
  adapter.removeMany(collection as Collection, expiredIds);
}

function evictOutsideWindow(
  state: CatalogState,
  { minEndAt, minReleaseDate, minPublishedAt }: SyncWindow,
): void {
  evictEntities(state.performances, performance => performance.endAt < minEndAt);
  evictEntities(state.festivals, festival => festival.endDate < minEndAt.slice(0, 10));
  evictEntities(state.albums, album => album.releaseDate < minReleaseDate);
  evictEntities(state.news, newsItem => newsItem.publishedAt < minPublishedAt);
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    /** Applies every page of one completed sync at once, so the catalog is never half updated. */
    receiveSyncPages(
      state,
      { payload }: PayloadAction<{ pages: SyncPage[]; checkpoint: SyncCheckpoint }>,
    ) {
      payload.pages.forEach(page => applySyncPage(state, page));
      evictOutsideWindow(state, payload.checkpoint.window);
      state.checkpoint = payload.checkpoint;
    },
    discardSyncCursor(state) {
      delete state.checkpoint?.cursor;
    },
  },
});

export const { receiveSyncPages, discardSyncCursor } = catalogSlice.actions;
