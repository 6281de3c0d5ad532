import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';
import type { User } from './schemas.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text(),
    passwordHash: text(),
    displayName: text().notNull(),
    isEditor: boolean().notNull().default(false),
    pushOptIn: boolean().notNull().default(true),
    newsOptIn: boolean().notNull().default(false),
    defaultLeadMin: integer().$type<User['defaultLeadMin']>().notNull().default(10),
    createdAt: instant().notNull(),
  },
  table => [
    check('users_default_lead_min', sql`${table.defaultLeadMin} in (5, 10, 15, 30)`),
    uniqueIndex('users_password_email')
      .on(sql`lower(${table.email})`)
      .where(sql`${table.passwordHash} is not null`),
  ],
);
