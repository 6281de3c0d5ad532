import { chunk, groupBy } from 'es-toolkit';
import { getReleaseGroup } from '../../domain/albums';
import { formatReleaseGroup } from '../../formatters/albums';
import type { Album } from '../../services/api/types';

export type FeedRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'albums'; key: string; albums: Album[] }
  | { kind: 'wideAlbum'; key: string; album: Album };

/** A group's only album spans the columns, so that no half of the screen stays empty. */
function buildGroupRows(albums: Album[], columnCount: number): FeedRow[] {
  if (albums.length < columnCount) {
    return albums.map(album => ({ kind: 'wideAlbum', key: album.id, album }));
  }
  return chunk(albums, columnCount).map(rowAlbums => ({
    kind: 'albums',
    key: rowAlbums.map(album => album.id).join(),
    albums: rowAlbums,
  }));
}

/** Lays sorted `albums` out under their date headings, `columnCount` to a row. */
export function buildFeedRows(albums: Album[], today: string, columnCount: number): FeedRow[] {
  const albumsByGroup = groupBy(albums, album => getReleaseGroup(album.releaseDate, today));
  return Object.entries(albumsByGroup).flatMap(([group, groupAlbums]): FeedRow[] => [
    { kind: 'heading', key: group, title: formatReleaseGroup(group, today) },
    ...buildGroupRows(groupAlbums, columnCount),
  ]);
}
