import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connectDatabase.ts';
import { catalogVersion } from './tables.ts';

export interface CatalogVersion {
  epoch: string;
  version: number;
}

export async function getCatalogVersion(database: Database): Promise<CatalogVersion> {
  const [row] = await database.select().from(catalogVersion);
  assert(row, 'catalog_version has no row');
  return row;
}

/** Invalidates every sync cursor. Required after a restore, which moves versions backwards. */
export async function rotateCatalogEpoch(database: Database): Promise<void> {
  await database.update(catalogVersion).set({ epoch: randomUUID() });
}
