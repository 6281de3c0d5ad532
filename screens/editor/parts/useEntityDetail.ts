import type { EntityDetail, EntityKey } from '../../../domain/editor/types';
import { getLoadable, type Loadable } from '../../../hooks/useEntities';
import { editorApi } from '../../../store/editor/editorApi';

/** Stays ready when a later request fails or finds nothing, so that an open form keeps its edits. */
export function useEntityDetail(key: EntityKey): Loadable<EntityDetail> {
  const query = editorApi.useGetEntityDetailQuery(key, { refetchOnMountOrArgChange: true });
  return query.currentData ? { status: 'ready', entity: query.currentData } : getLoadable(query);
}
