import type { ApiSchemas } from '../../services/api/types';
import { TEST_LOGINS } from '../testLogins';
import { runDatabaseAction } from './databases';
import { RequestError, sendRequest } from './sendRequest';
import type { ApiServer } from './startApiServer';

export interface TestTokens {
  memberToken: string;
  editorToken: string;
}

async function registerOrSignIn(
  apiUrl: string,
  body: ApiSchemas['RegistrationInput'],
): Promise<ApiSchemas['AuthResult']> {
  try {
    return await sendRequest(apiUrl, { method: 'POST', path: '/auth/register', body });
  } catch (error) {
    if (error instanceof RequestError && error.status === 409) {
      return sendRequest(apiUrl, { method: 'POST', path: '/auth/login', body });
    }
    throw error;
  }
}

/** Registers each of `TEST_LOGINS` that is missing, and returns a session token for each. */
export async function createTestLogins(
  server: Pick<ApiServer, 'apiUrl' | 'databaseUrl'>,
): Promise<TestTokens> {
  const editor = await registerOrSignIn(server.apiUrl, TEST_LOGINS.editor);
  await runDatabaseAction(server, 'grant-editor', TEST_LOGINS.editor.email);
  const member = await registerOrSignIn(server.apiUrl, TEST_LOGINS.member);
  return { memberToken: member.token, editorToken: editor.token };
}
