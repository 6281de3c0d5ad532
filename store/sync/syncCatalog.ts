import { getApiFailure } from '../../services/api/apiError';
import type { ApiClient } from '../../services/api/createApiClient';
import type { QueryOf, SyncPage } from '../../services/api/types';
import { getCurrentInstant } from '../../services/system';
import { selectSyncCheckpoint } from '../catalog/catalogSelectors';
import { receiveSyncPages } from '../catalog/catalogSlice';
import type { AppThunk } from '../types';
import { bufferSyncPage, selectHasSyncFailed } from './syncSlice';

/** After a failure, pages are small enough to arrive within the timeout on a weak connection. */
const RETRY_PAGE_SIZE = 500;

async function fetchSyncPage(
  api: ApiClient,
  params: QueryOf<'/catalog/changes'>,
): Promise<SyncPage> {
  try {
    return await api.sendRequest<SyncPage>({ url: '/catalog/changes', params });
  } catch (error) {
    if (params.cursor && getApiFailure(error).code === 'invalid_cursor') {
      return fetchSyncPage(api, { limit: params.limit });
    }
    throw error;
  }
}

export function syncCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, clock }) => {
    const limit = selectHasSyncFailed(getState()) ? RETRY_PAGE_SIZE : undefined;
    let page: SyncPage;
    do {
      const position = getState().sync.bufferedPages.at(-1) ?? selectSyncCheckpoint(getState());
      page = await fetchSyncPage(api, { cursor: position?.cursor, limit });
      dispatch(bufferSyncPage(page));
    } while (page.hasMore);

    const checkpoint = {
      cursor: page.cursor,
      window: page.window,
      syncedAt: getCurrentInstant(clock),
    };
    dispatch(receiveSyncPages({ pages: getState().sync.bufferedPages, checkpoint }));
  };
}
