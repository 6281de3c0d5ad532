import { range } from 'es-toolkit';
import { buildAlbum, TEST_TODAY } from '../../test/builders';
import { buildFeedRows } from './buildFeedRows';

test.each([
  [1, 2, 'wideAlbum'],
  [2, 2, 'albums'],
  [1, 1, 'albums'],
])('lays out a group of %d with columnCount %d as %s', (albumCount, columnCount, expectedKind) => {
  const albums = range(albumCount).map(index => buildAlbum({ id: `album-${index}` }));

  const rows = buildFeedRows(albums, TEST_TODAY, columnCount);

  expect(rows.map(row => row.kind)).toEqual(['heading', expectedKind]);
});
