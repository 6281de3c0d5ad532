import { chunk, groupBy } from 'es-toolkit';
import { getReleaseGroup } from '../../domain/albums';
import { formatReleaseGroup } from '../../formatters/albums';
import type { Album } from '../../services/api/types';

export type FeedRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'albums'; key: string; albums: Album[] };

/** Lays sorted `albums` out under their date headings, `columnCount` to a row. */
export function buildFeedRows(albums: Album[], today: string, columnCount: number): FeedRow[] {
  const albumsByGroup = groupBy(albums, album => getReleaseGroup(album.releaseDate, today));
  return Object.entries(albumsByGroup).flatMap(([group, groupAlbums]): FeedRow[] => [
    { kind: 'heading', key: group, title: formatReleaseGroup(group, today) },
    ...chunk(groupAlbums, columnCount).map((rowAlbums): FeedRow => ({
      kind: 'albums',
      key: rowAlbums.map(album => album.id).join(),
      albums: rowAlbums,
    })),
  ]);
}
