import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { PROVIDER_NAMES } from './schemas.ts';

export const identityProvider = pgEnum('identity_provider', PROVIDER_NAMES);

export const identities = pgTable(
  'identities',
  {
    provider: identityProvider().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .unique('identities_user_id')
      .references(() => users.id, { onDelete: 'cascade' }),
    // Kept only for revocation. Apple accepts it only with a signature by the operator's key.
    refreshToken: text(),
  },
  table => [primaryKey({ columns: [table.provider, table.subject] })],
);

export const signInNonces = pgTable(
  'sign_in_nonces',
  { nonceHash: text().primaryKey(), expiresAt: instant().notNull() },
  table => [index('sign_in_nonces_expires_at').on(table.expiresAt)],
);

export type Identity = typeof identities.$inferSelect;
