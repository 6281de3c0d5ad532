import { TZDate } from '@date-fns/tz';
import { format, subDays } from 'date-fns';
import { and, between, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { findVisibleAlbums } from '../albums/queries.ts';
import type { Album } from '../albums/schemas.ts';
import { albums } from '../albums/tables.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { findVisibleNewsSummaries } from '../news/queries.ts';
import { newsItems } from '../news/tables.ts';
import { formatNames } from './formatNames.ts';
import { insertNotifications, type NotificationEvent } from './insertNotifications.ts';
import { findArtistNames, markAnnounced } from './queries.ts';

const RELEASE_HOUR = 9;
/** Older albums and news items are back catalog. Home lists new albums for the same period. */
const MAX_AGE_DAYS = 29;
const RELEASE_TYPE_LABELS = { album: 'album', ep: 'EP', single: 'single' };

function isUnannounced(idColumn: SQLWrapper): SQL {
  return sql`not exists (select from announcements where entity_id = ${idColumn})`;
}

function getArtistIds(album: Album): string[] {
  return [album.artistId, ...album.additionalArtistIds];
}

async function announceEvents(write: CatalogWrite, events: NotificationEvent[]): Promise<void> {
  const subjectIds = events.map(event => event.subjectId);
  await markAnnounced(write.transaction, subjectIds);
  await insertNotifications(write, events);
}

/** Notifies once of each visible album, from `RELEASE_HOUR` on its release date in `TIME_ZONE`. */
export async function announceReleases(write: CatalogWrite): Promise<void> {
  const { config, getNow } = write.dependencies;
  const localNow = new TZDate(getNow(), config.TIME_ZONE);
  const minAgeDays = localNow.getHours() < RELEASE_HOUR ? 1 : 0;
  const isDue = between(
    albums.releaseDate,
    format(subDays(localNow, MAX_AGE_DAYS), 'yyyy-MM-dd'),
    format(subDays(localNow, minAgeDays), 'yyyy-MM-dd'),
  );
  const dueAlbums = await findVisibleAlbums(write.transaction, {
    where: and(isDue, isUnannounced(albums.id)),
  });
  const artistNames = await findArtistNames(write.transaction, dueAlbums.flatMap(getArtistIds));

  const events = dueAlbums.map((album): NotificationEvent => {
    const credit = formatNames(compact(getArtistIds(album).map(id => artistNames.get(id))));
    return {
      kind: 'release',
      title: album.title,
      body: `New ${RELEASE_TYPE_LABELS[album.releaseType]} from ${credit}, out now.`,
      subjectType: 'album',
      subjectId: album.id,
      imageUrl: album.coverUrl,
      startAt: null,
      previousStartAt: null,
      timeZone: config.TIME_ZONE,
      followedIds: [album.id, ...getArtistIds(album)],
    };
  });
  await announceEvents(write, events);
}

/** Notifies once of each visible news item, from its `publishedAt`. */
export async function announceNews(write: CatalogWrite): Promise<void> {
  const { config, getNow } = write.dependencies;
  const now = getNow();
  const isDue = between(
    newsItems.publishedAt,
    subDays(now, MAX_AGE_DAYS).toISOString(),
    now.toISOString(),
  );
  const dueNewsItems = await findVisibleNewsSummaries(write.transaction, {
    where: and(isDue, isUnannounced(newsItems.id)),
  });

  const events = dueNewsItems.map((newsItem): NotificationEvent => ({
    kind: 'news',
    title: newsItem.title,
    body: newsItem.summary,
    subjectType: 'news',
    subjectId: newsItem.id,
    imageUrl: null,
    startAt: null,
    previousStartAt: null,
    timeZone: config.TIME_ZONE,
    includesNewsOptIn: true,
  }));
  await announceEvents(write, events);
}
