import { buildAlbum, buildPerformance, TEST_NOW } from '../../test/builders';
import { catalogSlice, receiveSyncPages } from './catalogSlice';

const WINDOW = {
  minEndAt: '2027-05-07T18:00:00.000Z',
  minReleaseDate: '2027-01-14',
  minPublishedAt: '2027-03-15T18:00:00.000Z',
};
const NO_CHANGES = {
  artists: [],
  venues: [],
  albums: [],
  performances: [],
  festivals: [],
  news: [],
  deletions: [],
};

function applySync(state, { changes = null, isReset = false, window = WINDOW }) {
  const page = { changes: changes && { ...NO_CHANGES, ...changes }, isReset };
  return catalogSlice.reducer(
    state,
    receiveSyncPages({
      pages: [page],
      checkpoint: { cursor: 'cursor', window, syncedAt: TEST_NOW },
    }),
  );
}

const syncedState = applySync(undefined, {
  changes: { albums: [buildAlbum()], performances: [buildPerformance()] },
});

test('adds changes to what is stored', () => {
  const state = applySync(syncedState, { changes: { albums: [buildAlbum({ id: 'album-2' })] } });

  expect(state.albums.ids).toEqual(['album-1', 'album-2']);
});

test('replaces what is stored on a reset', () => {
  const state = applySync(syncedState, {
    isReset: true,
    changes: { albums: [buildAlbum({ id: 'album-2' })] },
  });

  expect(state.albums.ids).toEqual(['album-2']);
});

test('removes a deleted entity', () => {
  const state = applySync(syncedState, {
    changes: { deletions: [{ entityType: 'album', id: 'album-1' }] },
  });

  expect(state.albums.ids).toEqual([]);
});

test('evicts a performance that has left the window', () => {
  const state = applySync(syncedState, {
    window: { ...WINDOW, minEndAt: '2027-05-15T00:00:00.000Z' },
  });

  expect(state.performances.ids).toEqual([]);
});

test('keeps a collection’s reference when nothing changed', () => {
  expect(applySync(syncedState, {}).performances).toBe(syncedState.performances);
});
