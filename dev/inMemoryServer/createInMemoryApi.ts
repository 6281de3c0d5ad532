import { cloneDeep } from 'es-toolkit';
import type { ApiSchemas } from '../../services/api/types';
import { createSampleId } from '../sampleCatalog/sampleFields';
import type { Catalog } from '../sampleCatalog/types';
import { createAccountRoutes } from './accountRoutes';
import { registerAccount } from './accounts';
import { createCatalogRoutes } from './catalogRoutes';
import { assertEditor, createEditorRoutes } from './editorRoutes';
import { createMemberRoutes } from './memberRoutes';
import { createNotificationRoutes } from './notificationRoutes';
import { HttpError } from './responses';
import type { ApiRequest, ApiResponse, ApiState, Routes } from './types';

export interface InMemoryApi extends Readonly<ApiState> {
  handleRequest: (request: ApiRequest) => ApiResponse;
  /** Creates an account and a session without a request. */
  registerAccount: (
    input: ApiSchemas['RegistrationInput'],
    userOverrides?: Partial<ApiSchemas['User']>,
  ) => ApiSchemas['AuthResult'];
}

function dispatchRequest(routes: Routes, request: ApiRequest): ApiResponse {
  const { query = new URLSearchParams(), token } = request;
  const requestLine = `${request.method.toUpperCase()} ${request.path}`;
  for (const [pattern, handleRoute] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replace('{id}', '([^/]+)')}$`).exec(requestLine);
    if (match) {
      // Bodies are copied as a network would, so that a caller cannot freeze or mutate the state.
      const body = handleRoute({ id: match[1] ?? '', query, token, body: cloneDeep(request.body) });
      const successStatus = pattern.startsWith('POST /editor/') ? 201 : 200;
      return { status: body === undefined ? 204 : successStatus, body: cloneDeep(body) };
    }
  }
  throw new HttpError(
    501,
    'not_implemented',
    `The in-memory server does not support ${requestLine}. Use the real server: npm run dev.`,
  );
}

/**
 * Returns a stand-in for the server that holds a copy of `catalog`. It has the real API's shapes
 * and none of its rules: no validation, no cascading visibility and no notifications.
 */
export function createInMemoryApi(catalog: Partial<Catalog>, getNow: () => Date): InMemoryApi {
  let idCount = 0;
  const state: ApiState = {
    catalog: {
      artists: [],
      venues: [],
      albums: [],
      performances: [],
      festivals: [],
      setlists: [],
      news: [],
      ...cloneDeep(catalog),
    },
    accounts: new Map(),
    sessions: new Map(),
    devices: new Map(),
    feedback: new Map(),
    getNow,
    generateId: () => createSampleId('generated', idCount++),
  };
  const routes: Routes = {
    'GET /health': () => undefined,
    ...createCatalogRoutes(state),
    ...createAccountRoutes(state),
    ...createMemberRoutes(state),
    ...createNotificationRoutes(state),
    ...createEditorRoutes(state),
  };

  function handleRequest(request: ApiRequest): ApiResponse {
    try {
      if (request.path.startsWith('/editor/')) {
        assertEditor(state, request.token);
      }
      return dispatchRequest(routes, request);
    } catch (error) {
      if (error instanceof HttpError) {
        const { status, code, message, fieldErrors } = error;
        return { status, body: { code, message, fieldErrors } };
      }
      throw error;
    }
  }

  return {
    ...state,
    handleRequest,
    registerAccount: (input, userOverrides) => registerAccount(state, input, userOverrides),
  };
}
