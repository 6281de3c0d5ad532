import assert from 'node:assert';
import { addMilliseconds, max } from 'date-fns';
import { sql } from 'drizzle-orm';
import { memoize, Mutex } from 'es-toolkit';
import type { Database } from '../database/connectDatabase.ts';
import { runTransaction } from '../database/transactions.ts';
import type { Dependencies } from '../dependencies.ts';
import { notifyCatalogChanges } from '../notifications/notifyCatalogChanges.ts';
import { findAffectedEntities } from './dependents.ts';
import { updatePerformanceSnapshots } from './performanceSnapshots.ts';
import type { EntityType } from './schemas.ts';
import { catalogVersion } from './tables.ts';

export interface CatalogWrite {
  transaction: Database;
  dependencies: Dependencies;
  /** Later than the `updatedAt` of every earlier write. */
  updatedAt: string;
  /** Sends `ids` and their dependents with the next sync. Call it before deleting them. */
  markChanged: (entityType: EntityType, ids: string[]) => Promise<void>;
}

type EntityTypesById = Map<string, EntityType>;

// Writers queue in process, so that those waiting for the catalog lock hold one connection in all.
const getWriteMutex = memoize<(database: Database) => Mutex>(() => new Mutex());

/** Runs `applyWrite` in one transaction under the catalog lock. Every catalog write uses it. */
export async function writeCatalog<Result>(
  dependencies: Dependencies,
  applyWrite: (write: CatalogWrite) => Promise<Result>,
): Promise<Result> {
  const mutex = getWriteMutex(dependencies.database);
  await mutex.acquire();
  try {
    return await runTransaction(dependencies.database, transaction =>
      runLockedWrite(transaction, dependencies, applyWrite),
    );
  } finally {
    mutex.release();
  }
}

async function runLockedWrite<Result>(
  transaction: Database,
  dependencies: Dependencies,
  applyWrite: (write: CatalogWrite) => Promise<Result>,
): Promise<Result> {
  const [previousWrite] = await transaction.select().from(catalogVersion).for('update');
  assert(previousWrite, 'catalog_version has no row');
  const updatedAt = max([
    dependencies.getNow(),
    addMilliseconds(previousWrite.updatedAt, 1),
  ]).toISOString();
  const changedEntities: EntityTypesById = new Map();

  async function markChanged(entityType: EntityType, ids: string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    ids.forEach(id => changedEntities.set(id, entityType));
    for (const affected of await findAffectedEntities(transaction, entityType, ids)) {
      const unmarkedIds = affected.ids.filter(id => !changedEntities.has(id));
      await markChanged(affected.entityType, unmarkedIds);
    }
  }

  const write = { transaction, dependencies, updatedAt, markChanged };
  const result = await applyWrite(write);
  if (changedEntities.size > 0) {
    await recordChanges(write, changedEntities, previousWrite.version);
    await notifyCatalogChanges(write, {
      performanceChanges: await updatePerformanceSnapshots(
        transaction,
        getIds(changedEntities, 'performance'),
      ),
      albumIds: getIds(changedEntities, 'album'),
      newsIds: getIds(changedEntities, 'news'),
    });
  }
  return result;
}

function getIds(entities: EntityTypesById, entityType: EntityType): string[] {
  return [...entities.keys()].filter(id => entities.get(id) === entityType);
}

/** Gives each entity its own version after `previousVersion`, so a sync page can end anywhere. */
async function recordChanges(
  { transaction, updatedAt }: CatalogWrite,
  entities: EntityTypesById,
  previousVersion: number,
): Promise<void> {
  await transaction.execute(sql`
    insert into catalog_changes (entity_type, entity_id, version, changed_at)
    select entity_type, entity_id, ${previousVersion} + ordinality, ${updatedAt}
    from unnest(${sql.param([...entities.values()])}::entity_type[], ${sql.param([...entities.keys()])}::uuid[])
      with ordinality as changes (entity_type, entity_id)
    on conflict (entity_type, entity_id) do update
    set version = excluded.version, changed_at = excluded.changed_at`);
  await transaction
    .update(catalogVersion)
    .set({ version: previousVersion + entities.size, updatedAt });
}
