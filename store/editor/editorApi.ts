import type { Dispatch } from '@reduxjs/toolkit';
import type {
  CatalogEntity,
  EntityDetail,
  EntityInput,
  EntityKey,
  EntitySummary,
  SimilarQuery,
  SummaryQuery,
  TimetableImportResult,
} from '../../domain/editor/types';
import type { ApiRequest } from '../../services/api/createApiClient';
import type { ApiSchemas, EntityReference, Page, ResponseOf } from '../../services/api/types';
import type { PickedImage } from '../../services/imagePicker';
import { cursorPagination } from '../api/baseQuery';
import { RESOURCE_PATHS } from '../api/catalogApi';
import { transientApi } from '../api/transientApi';
import { requestSync } from '../sync/syncSlice';

const UPLOAD_TIMEOUT_MS = 180_000;

/** One write can change the counts and the visibility of any entity, so all reads share a tag. */
const EDITOR_TAG = 'editorCatalog';

interface TimetableRequest {
  festivalId: string;
  timetableText: string;
  skipInvalidRows?: boolean;
}

const readOptions = { providesTags: [EDITOR_TAG], keepUnusedDataFor: 0 } as const;

const writeOptions = {
  invalidatesTags: (_result: unknown, error: unknown): (typeof EDITOR_TAG)[] =>
    error ? [] : [EDITOR_TAG],
  async onQueryStarted(
    _request: unknown,
    { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
  ): Promise<void> {
    // A write whose response was lost may still have been applied.
    await Promise.allSettled([queryFulfilled]);
    dispatch(requestSync());
  },
};

function getEntityUrl({ entityType, id }: EntityKey): string {
  return `/editor/${RESOURCE_PATHS[entityType]}/${encodeURIComponent(id)}`;
}

function buildImportRequest(
  { festivalId, ...input }: TimetableRequest,
  isDryRun: boolean,
): ApiRequest {
  return {
    method: 'POST',
    url: `${getEntityUrl({ entityType: 'festival', id: festivalId })}/timetable-import`,
    data: { ...input, isDryRun },
    timeoutMs: UPLOAD_TIMEOUT_MS,
  };
}

const taggedApi = transientApi.enhanceEndpoints({ addTagTypes: [EDITOR_TAG] });

export const editorApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    getEditorOverview: build.query<ApiSchemas['EditorOverview'], undefined>({
      ...readOptions,
      query: () => ({ url: '/editor/overview' }),
    }),
    getSummaryPages: build.infiniteQuery<Page<EntitySummary>, SummaryQuery, string | null>({
      ...readOptions,
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/editor/summaries',
        params: { ...queryArg, cursor: pageParam },
      }),
    }),
    getSimilarSummaries: build.query<EntitySummary[], SimilarQuery>({
      // Untagged: after a save, a refetch would report the new entity as its own duplicate.
      keepUnusedDataFor: 0,
      query: params => ({ url: '/editor/similar', params }),
    }),
    getEntityDetail: build.query<EntityDetail, EntityKey>({
      ...readOptions,
      query: key => ({ url: `${getEntityUrl(key)}/detail` }),
    }),
    getBlockingDrafts: build.query<EntityReference[], EntityKey>({
      query: params => ({ url: '/editor/blocking-drafts', params }),
    }),
    getMemberCounts: build.query<ApiSchemas['MemberCounts'], EntityKey>({
      query: key => ({ url: `${getEntityUrl(key)}/member-counts` }),
    }),
    getFeedbackPages: build.infiniteQuery<Page<ApiSchemas['Feedback']>, undefined, string | null>({
      keepUnusedDataFor: 0,
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/editor/feedback', params: { cursor: pageParam } }),
    }),

    saveEntity: build.mutation<CatalogEntity, EntityKey & { isNew: boolean; input: EntityInput }>({
      ...writeOptions,
      query: ({ entityType, id, isNew, input }) =>
        isNew
          ? {
              method: 'POST',
              url: `/editor/${RESOURCE_PATHS[entityType]}`,
              data: { ...input, creationId: id } satisfies EntityInput,
            }
          : { method: 'PUT', url: getEntityUrl({ entityType, id }), data: input },
    }),
    setPublished: build.mutation<CatalogEntity, EntityKey & { published: boolean }>({
      ...writeOptions,
      query: ({ published, ...key }) => ({
        method: 'PUT',
        url: `${getEntityUrl(key)}/published`,
        data: { published },
      }),
    }),
    publishDrafts: build.mutation<unknown, string[]>({
      ...writeOptions,
      query: ids => ({ method: 'POST', url: '/editor/publications', data: { ids } }),
    }),
    deleteEntity: build.mutation<unknown, EntityKey>({
      ...writeOptions,
      query: key => ({ method: 'DELETE', url: getEntityUrl(key) }),
    }),
    previewTimetable: build.mutation<TimetableImportResult, TimetableRequest>({
      query: request => buildImportRequest(request, true),
    }),
    applyTimetable: build.mutation<TimetableImportResult, TimetableRequest>({
      ...writeOptions,
      query: request => buildImportRequest(request, false),
    }),
    uploadImage: build.mutation<
      ResponseOf<'/editor/images', 'post'>,
      { image: PickedImage; onProgress: (fraction: number) => void }
    >({
      query: ({ image, onProgress }) => {
        const data = new FormData();
        data.append('image', image.formValue);
        return {
          method: 'POST',
          url: '/editor/images',
          data,
          timeoutMs: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress(event.progress ?? 0),
        };
      },
    }),
  }),
});
