import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';
import type { Performance } from '../performances/schemas.ts';
import { ENTITY_TYPES } from './schemas.ts';

export const entityType = pgEnum('entity_type', ENTITY_TYPES);

/** One row. Every catalog write locks it, so versions are committed in order. */
export const catalogVersion = pgTable(
  'catalog_version',
  {
    isSingleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
    version: bigint({ mode: 'number' }).notNull().default(0),
    updatedAt: instant().notNull().default('1970-01-01T00:00:00Z'),
  },
  table => [check('catalog_version_singleton', sql`${table.isSingleton}`)],
);

/** The version of each entity's latest change. Rows of deleted entities stay. */
export const catalogChanges = pgTable(
  'catalog_changes',
  {
    entityType: entityType().notNull(),
    entityId: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull().unique(),
    /** Unlike the entity's `updatedAt`, it also advances when a dependency changes. */
    changedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    primaryKey({ columns: [table.entityType, table.entityId] }),
    index('catalog_changes_changed_at').on(table.entityType, table.changedAt),
  ],
);

/**
 * Each performance as guests last saw it. A row outlives its performance: tickets render from it,
 * and notifications report the difference from it.
 */
export const performanceSnapshots = pgTable('performance_snapshots', {
  performanceId: uuid().primaryKey(),
  performance: jsonb().$type<Performance>().notNull(),
  venueName: text().notNull(),
  artworkUrl: text(),
});
