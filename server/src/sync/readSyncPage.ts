import { and, asc, gt, gte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { findVisibleAlbums } from '../albums/queries.ts';
import { albums } from '../albums/tables.ts';
import { findVisibleArtistSummaries } from '../artists/queries.ts';
import { artists } from '../artists/tables.ts';
import { getCatalogVersion, type CatalogVersion } from '../catalog/catalogVersion.ts';
import type { CatalogTable } from '../catalog/resource.ts';
import type { EntityType } from '../catalog/schemas.ts';
import { catalogChanges } from '../catalog/tables.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { findVisibleFestivals } from '../festivals/queries.ts';
import { festivals } from '../festivals/tables.ts';
import { decodeCursor, encodeCursor } from '../http/cursors.ts';
import { findVisibleNewsSummaries } from '../news/queries.ts';
import { newsItems } from '../news/tables.ts';
import { findVisiblePerformances } from '../performances/queries.ts';
import { performances } from '../performances/tables.ts';
import { findVisibleVenues } from '../venues/queries.ts';
import { venues } from '../venues/tables.ts';
import type { ChangeSet, SyncPage, SyncWindow } from './schemas.ts';

/** Epoch, last version received, and the version at which an unfinished first sync began. */
const cursorSchema = z.tuple([z.string(), z.int().min(0), z.int().min(0)]);

type ChangeRow = typeof catalogChanges.$inferSelect;

interface SyncPosition {
  isReset: boolean;
  receivedVersion: number;
  firstSyncVersion: number;
}

/** Sync starts over without a `cursor`, or with one from another epoch or a later version. */
function getSyncPosition(catalog: CatalogVersion, cursor: string | undefined): SyncPosition {
  if (cursor) {
    const [epoch, receivedVersion, firstSyncVersion] = decodeCursor(cursorSchema, cursor);
    if (epoch === catalog.epoch && receivedVersion <= catalog.version) {
      return { isReset: false, receivedVersion, firstSyncVersion };
    }
  }
  return { isReset: true, receivedVersion: 0, firstSyncVersion: catalog.version };
}

/** Reads the changes after `cursor`. `transaction` must be repeatable-read. */
export async function readSyncPage(
  transaction: Database,
  window: SyncWindow,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<SyncPage> {
  const catalog = await getCatalogVersion(transaction);
  const { isReset, receivedVersion, firstSyncVersion } = getSyncPosition(catalog, cursor);

  const rows = await transaction
    .select()
    .from(catalogChanges)
    .where(gt(catalogChanges.version, receivedVersion))
    .orderBy(asc(catalogChanges.version))
    .limit(limit);
  const lastVersion = rows.at(-1)?.version ?? catalog.version;
  const hasMore = lastVersion < catalog.version;

  return {
    changes:
      rows.length > 0 ? await loadChangeSet(transaction, rows, window, firstSyncVersion) : null,
    // Phones that are up to date share one cursor, and so one cached response.
    cursor: encodeCursor([catalog.epoch, lastVersion, hasMore ? firstSyncVersion : 0]),
    hasMore,
    isReset,
    window,
  };
}

async function loadChangeSet(
  transaction: Database,
  rows: ChangeRow[],
  window: SyncWindow,
  firstSyncVersion: number,
): Promise<ChangeSet> {
  function selectChanged(
    entityType: EntityType,
    table: CatalogTable,
    isInWindow?: SQL,
  ): { where: SQL | undefined } {
    const ids = rows.filter(row => row.entityType === entityType).map(row => row.entityId);
    return { where: and(isAnyOf(table.id, ids), isInWindow) };
  }

  const entities = {
    artists: await findVisibleArtistSummaries(transaction, selectChanged('artist', artists)),
    venues: await findVisibleVenues(transaction, selectChanged('venue', venues)),
    albums: await findVisibleAlbums(
      transaction,
      selectChanged('album', albums, gte(albums.releaseDate, window.minReleaseDate)),
    ),
    performances: await findVisiblePerformances(transaction, {
      ...selectChanged('performance', performances, gte(performances.endAt, window.minEndAt)),
      // Neighbors that share a venue id compress better.
      orderBy: [asc(performances.venueId)],
    }),
    festivals: await findVisibleFestivals(
      transaction,
      selectChanged('festival', festivals, gte(festivals.endDate, window.minEndAt.slice(0, 10))),
    ),
    news: await findVisibleNewsSummaries(
      transaction,
      selectChanged('news', newsItems, gte(newsItems.publishedAt, window.minPublishedAt)),
    ),
  };

  const sentIds = new Set(
    Object.values(entities)
      .flat()
      .map(entity => entity.id),
  );
  const deletions = rows
    .filter(row => row.version > firstSyncVersion && !sentIds.has(row.entityId))
    .map(row => ({ entityType: row.entityType, id: row.entityId }));
  return { ...entities, deletions };
}
