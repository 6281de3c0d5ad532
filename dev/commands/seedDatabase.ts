import { buildMemberRequests } from '../sampleCatalog/buildMemberRequests';
import type { Catalog } from '../sampleCatalog/types';
import { createTestLogins, type TestTokens } from './createTestLogins';
import { runDatabaseAction } from './databases';
import { loadSampleCatalog } from './loadSampleCatalog';
import { sendRequest } from './sendRequest';
import type { ApiServer } from './startApiServer';

/** Loads the test logins, the sample catalog and the member's data into an empty database. */
export async function seedDatabase(
  server: Pick<ApiServer, 'apiUrl' | 'databaseUrl'>,
  now: Date,
): Promise<TestTokens & { catalog: Catalog }> {
  const tokens = await createTestLogins(server);
  await runDatabaseAction(server, 'begin-load');
  const catalog = await loadSampleCatalog(server.apiUrl, tokens.editorToken, now);
  for (const request of buildMemberRequests(catalog, now)) {
    await sendRequest(server.apiUrl, { ...request, token: tokens.memberToken });
  }
  await runDatabaseAction(server, 'finish-load');
  return { ...tokens, catalog };
}
