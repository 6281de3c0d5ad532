import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';
import { findVisibleAlbums } from '../albums/queries.ts';
import { albums } from '../albums/tables.ts';
import { findVisibleArtistSummaries } from '../artists/queries.ts';
import { artists } from '../artists/tables.ts';
import {
  isAlbumVisible,
  isArtistVisible,
  isPerformanceVisible,
  isVenueVisible,
} from '../catalog/visibility.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { Dependencies } from '../dependencies.ts';
import { HttpError } from '../http/errors.ts';
import { findVisiblePerformances } from '../performances/queries.ts';
import { performances } from '../performances/tables.ts';
import { findVisibleVenues } from '../venues/queries.ts';
import { venues } from '../venues/tables.ts';
import { FAVORITE_TARGET_TYPES, type Favorite, type FavoriteKey } from './schemas.ts';
import { favorites } from './tables.ts';

const TARGETS = {
  artist: {
    label: 'artist',
    table: artists,
    isVisible: isArtistVisible,
    findVisible: findVisibleArtistSummaries,
  },
  performance: {
    label: 'show',
    table: performances,
    isVisible: isPerformanceVisible,
    findVisible: findVisiblePerformances,
  },
  venue: {
    label: 'venue',
    table: venues,
    isVisible: isVenueVisible,
    findVisible: findVisibleVenues,
  },
  album: {
    label: 'album',
    table: albums,
    isVisible: isAlbumVisible,
    findVisible: findVisibleAlbums,
  },
};

/** `id` is the target's id. */
type FavoriteRow = Pick<Favorite, 'targetType' | 'createdAt'> & { id: string };

function hasVisibleTarget(targetType: Favorite['targetType']): SQL {
  const { table, isVisible } = TARGETS[targetType];
  return sql`(${favorites.targetType} = ${targetType}
    and exists (select from ${table} where ${table.id} = ${favorites.targetId} and ${isVisible}))`;
}

function matchesFavorite(userId: string, { targetType, targetId }: FavoriteKey): SQL | undefined {
  return and(
    eq(favorites.userId, userId),
    eq(favorites.targetType, targetType),
    eq(favorites.targetId, targetId),
  );
}

function findVisibleTargets(
  database: Database,
  targetType: Favorite['targetType'],
  targetIds: string[],
): Promise<Favorite['target'][]> {
  const { table, findVisible } = TARGETS[targetType];
  return findVisible(database, { where: isAnyOf(table.id, targetIds) });
}

export function findVisibleFavoriteRows(
  database: Database,
  selection: Selection,
): Promise<FavoriteRow[]> {
  const { targetId, targetType, createdAt } = favorites;
  return applySelection(
    database.select({ id: targetId, targetType, createdAt }).from(favorites).$dynamic(),
    narrowSelection(selection, or(...FAVORITE_TARGET_TYPES.map(hasVisibleTarget))),
  );
}

/** Embeds the target of each of `rows`, and omits rows whose target was hidden in the meantime. */
export async function embedTargets(database: Database, rows: FavoriteRow[]): Promise<Favorite[]> {
  const targetIds = rows.map(row => row.id);
  const targetTypes = uniq(rows.map(row => row.targetType));
  const targetLists = await Promise.all(
    targetTypes.map(targetType => findVisibleTargets(database, targetType, targetIds)),
  );
  const targetsById = keyBy(targetLists.flat(), target => target.id);
  return rows.flatMap(({ id, ...fields }) => {
    const target = targetsById[id];
    return target ? [{ ...fields, targetId: id, target } as Favorite] : [];
  });
}

/** Throws 422 unless the target is visible or already a favorite of `userId`. */
export async function saveFavorite(
  { database, getNow }: Dependencies,
  userId: string,
  key: FavoriteKey,
): Promise<void> {
  if ((await database.$count(favorites, matchesFavorite(userId, key))) > 0) {
    return;
  }
  const [target] = await findVisibleTargets(database, key.targetType, [key.targetId]);
  if (!target) {
    const message = `That ${TARGETS[key.targetType].label} is no longer listed, so it wasn’t added to your favorites.`;
    throw new HttpError(422, 'not_listed', message);
  }
  await database
    .insert(favorites)
    .values({ ...key, userId, createdAt: getNow().toISOString() })
    .onConflictDoNothing();
}

export async function deleteFavorite(
  database: Database,
  userId: string,
  key: FavoriteKey,
): Promise<void> {
  await database.delete(favorites).where(matchesFavorite(userId, key));
}
