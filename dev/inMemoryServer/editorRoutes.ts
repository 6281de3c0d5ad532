import { cloneDeep, orderBy, remove, sortBy } from 'es-toolkit';
import type { ApiSchemas } from '../../services/api/types';
import { listEntityReferences } from '../sampleCatalog/listEntityReferences';
import { getEntityName } from '../sampleCatalog/sampleFields';
import { getAccount } from './accounts';
import { includesText, matchesFilters, RESOURCE_NAMES } from './catalogQueries';
import { createEditorSummaryRoutes } from './editorSummaryRoutes';
import { getById, getNewestFirstPage, getPage, HttpError } from './responses';
import type { ApiRequest, ApiState, CatalogEntity, ResourceName, Routes } from './types';

const DEFAULT_FIELDS: { [Name in ResourceName]: Partial<ApiState['catalog'][Name][number]> } = {
  artists: { genre: '', photoUrl: null, bio: '', members: [] },
  venues: {
    city: '',
    capacity: null,
    photoUrl: null,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  albums: {
    additionalArtistIds: [],
    releaseType: 'album',
    recordLabel: '',
    description: '',
    coverUrl: null,
    links: [],
    externalId: null,
  },
  performances: {
    status: 'scheduled',
    priceText: '',
    ticketUrl: null,
    ticketOpenAt: null,
    posterUrl: null,
    festivalId: null,
    festivalDate: null,
    hasSetlist: false,
  },
  festivals: { stages: [], posterUrl: null },
  setlists: {},
  news: { relatedIds: [] },
};

/** Returns the fields whose response shape differs from their shape in `input`. */
function buildNestedFields(
  state: ApiState,
  resourceName: ResourceName,
  id: string,
  input: unknown,
): Partial<CatalogEntity> {
  switch (resourceName) {
    case 'albums': {
      const { tracks = [] } = input as ApiSchemas['AlbumInput'];
      return { tracks: tracks.map(track => ({ durationSeconds: null, ...track })) };
    }
    case 'performances': {
      const { lineup = [] } = input as ApiSchemas['PerformanceInput'];
      const slots = lineup.map((slot, order) => ({
        id: state.generateId(),
        stage: null,
        order,
        ...slot,
        performanceId: id,
      }));
      return { lineup: sortBy(slots, ['startAt', 'order']) };
    }
    case 'setlists': {
      const { songs } = input as ApiSchemas['SetlistInput'];
      return {
        songs: songs.map(song => ({ lyrics: null, mvUrl: null, isEncore: false, ...song })),
      };
    }
    case 'news': {
      const { relatedIds = [] } = input as ApiSchemas['NewsItemInput'];
      const references = listEntityReferences(state.catalog);
      return { related: references.filter(reference => relatedIds.includes(reference.id)) };
    }
    default:
      return {};
  }
}

function createResourceRoutes(state: ApiState, resourceName: ResourceName): Routes {
  const path = `/editor/${resourceName}`;
  const getEntities = (): CatalogEntity[] => state.catalog[resourceName];

  function getName(entity: CatalogEntity): string {
    return getEntityName(
      'songs' in entity ? getById(state.catalog.artists, entity.artistId) : entity,
    );
  }

  function applyInput(entity: CatalogEntity, input: unknown): CatalogEntity {
    const nestedFields = buildNestedFields(state, resourceName, entity.id, input);
    return Object.assign(entity, input, nestedFields, {
      id: entity.id,
      updatedAt: state.getNow().toISOString(),
    });
  }

  return {
    [`GET ${path}`]: ({ query }) => {
      const entities = getEntities().filter(entity =>
        matchesFilters(query, {
          q: searchText => includesText(getName(entity), searchText),
          published: value => String(entity.published) === value,
        }),
      );
      return getPage(orderBy(entities, ['updatedAt'], ['desc']), query);
    },
    [`POST ${path}`]: ({ body }) => {
      const { creationId: id = state.generateId(), ...input } = body as { creationId?: string };
      const existingEntity = getEntities().find(entity => entity.id === id);
      if (existingEntity) {
        return applyInput(existingEntity, input);
      }
      const defaults = {
        ...cloneDeep(DEFAULT_FIELDS[resourceName]),
        id,
        published: false,
      };
      const entity = applyInput(defaults as CatalogEntity, input);
      getEntities().push(entity);
      return entity;
    },
    [`GET ${path}/{id}`]: ({ id }) => getById(getEntities(), id),
    [`PUT ${path}/{id}`]: ({ id, body }) => applyInput(getById(getEntities(), id), body),
    [`PUT ${path}/{id}/published`]: ({ id, body }) =>
      Object.assign(getById(getEntities(), id), body, { updatedAt: state.getNow().toISOString() }),
    [`DELETE ${path}/{id}`]: ({ id }) => {
      remove(getEntities(), entity => entity.id === id);
    },
  };
}

export function assertEditor(state: ApiState, token: ApiRequest['token']): void {
  if (!getAccount(state, token).user.isEditor) {
    throw new HttpError(403, 'forbidden', 'Only editors can do that.');
  }
}

/** The caller guards these routes with `assertEditor`. */
export function createEditorRoutes(state: ApiState): Routes {
  const routes: Routes = {
    ...createEditorSummaryRoutes(state),
    'GET /editor/feedback': ({ query }) => getNewestFirstPage(state.feedback, query),
  };
  for (const resourceName of RESOURCE_NAMES) {
    Object.assign(routes, createResourceRoutes(state, resourceName));
  }
  return routes;
}
