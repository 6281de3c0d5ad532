import {
  createEntityAdapter,
  createSlice,
  current,
  type Draft,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ChangeSet, SyncPage, SyncWindow } from '../../services/api/types';

export const COLLECTION_NAMES = [
  'artists',
  'venues',
  'albums',
  'performances',
  'festivals',
  'news',
] as const;

type CollectionName = (typeof COLLECTION_NAMES)[number];

/** What the collections are complete up to. */
export interface SyncCheckpoint {
  /** Without it, the next sync replaces the catalog. */
  cursor?: string;
  window: SyncWindow;
  syncedAt: string;
}

type CatalogState = {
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

function findIds<Entity extends { id: string }>(
  { entities }: EntityState<Entity, string>,
  isMatch: (entity: Entity) => boolean,
): string[] {
  return Object.values(entities)
    .filter(isMatch)
    .map(entity => entity.id);
}

function evictOutsideWindow(
  state: Draft<CatalogState>,
  { minEndAt, minReleaseDate, minPublishedAt }: SyncWindow,
): void {
  // Reading through the draft would create a proxy for every entity.
  const { performances, festivals, albums, news } = current(state);
  const expiredIds = [
    ...findIds(performances, performance => performance.endAt < minEndAt),
    ...findIds(festivals, festival => festival.endDate < minEndAt.slice(0, 10)),
    ...findIds(albums, album => album.releaseDate < minReleaseDate),
    ...findIds(news, newsItem => newsItem.publishedAt < minPublishedAt),
  ];
  for (const name of COLLECTION_NAMES) {
    const collection: Collection = state[name];
    adapter.removeMany(collection, expiredIds);
  }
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
