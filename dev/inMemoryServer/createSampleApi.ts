import { buildMemberRequests } from '../sampleCatalog/buildMemberRequests';
import { buildSampleCatalog } from '../sampleCatalog/buildSampleCatalog';
import { TEST_LOGINS } from '../testLogins';
import { createInMemoryApi, type InMemoryApi } from './createInMemoryApi';

/** Returns an in-memory API with the sample catalog, the test logins and the member's data. */
export function createSampleApi(getNow: () => Date): InMemoryApi {
  const now = getNow();
  const api = createInMemoryApi(buildSampleCatalog(now), getNow);
  api.registerAccount(TEST_LOGINS.editor, { isEditor: true });
  const { token } = api.registerAccount(TEST_LOGINS.member);
  for (const request of buildMemberRequests(api.catalog, now)) {
    api.handleRequest({ ...request, token });
  }
  return api;
}
