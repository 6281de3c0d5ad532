import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { sessions } from '../sessions/tables.ts';
import { DEVICE_PLATFORMS } from './schemas.ts';

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('devices_token_hash'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    platform: devicePlatform().notNull(),
    /** APNs needs the token itself. An Android token is stored only as `tokenHash`. */
    apnsToken: text(),
    timeZone: text(),
    registeredAt: instant().notNull(),
  },
  table => [
    check(
      'devices_apns_token',
      sql`(${table.platform} = 'ios') = (${table.apnsToken} is not null)`,
    ),
    index('devices_user_id').on(table.userId),
    index('devices_session_token_hash').on(table.sessionTokenHash),
  ],
);
