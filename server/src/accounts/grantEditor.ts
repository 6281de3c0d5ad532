import { eq, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connectDatabase.ts';
import type { ProviderName } from '../identities/schemas.ts';
import { identities } from '../identities/tables.ts';
import { userColumns } from './queries.ts';
import type { User } from './schemas.ts';
import { users } from './tables.ts';

type Account = User & { provider: ProviderName | null };

function findAccounts(database: Database, emailOrId: string): Promise<Account[]> {
  const key = emailOrId.trim().toLowerCase();
  return database
    .select({ ...userColumns, provider: identities.provider })
    .from(users)
    .leftJoin(identities, eq(identities.userId, users.id))
    .where(or(eq(sql`lower(${users.email})`, key), eq(sql`${users.id}::text`, key)))
    .orderBy(users.createdAt);
}

function describeAccount({ id, displayName, provider, createdAt }: Account): string {
  // JSON escapes the line breaks and escape sequences that a display name can hold.
  return `${id} (${JSON.stringify(displayName)}, ${provider ?? 'password'} sign-in, created ${createdAt})`;
}

/** Sets `isEditor` on the only account that matches `emailOrId` and returns a confirmation. */
export async function grantEditor(
  database: Database,
  emailOrId: string | undefined,
): Promise<string> {
  if (!emailOrId) {
    throw new Error('Missing argument. Usage: npm run grant-editor -- EMAIL');
  }
  const accounts = await findAccounts(database, emailOrId);
  const [account] = accounts;
  if (!account) {
    throw new Error(`No account matches ${emailOrId}. Create the account in the app first.`);
  }
  if (accounts.length > 1) {
    throw new Error(
      [
        `${accounts.length} accounts use ${emailOrId}, so none was changed:`,
        ...accounts.map(describeAccount),
        'Choose one by its id: npm run grant-editor -- ID',
      ].join('\n'),
    );
  }
  await database.update(users).set({ isEditor: true }).where(eq(users.id, account.id));
  return `Granted editor access to ${describeAccount(account)}.`;
}
