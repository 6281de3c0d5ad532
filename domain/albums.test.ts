import { buildAlbum, buildArtist, TEST_TODAY } from '../test/builders';
import { filterRecentAlbums, getAlbumDurationSeconds, getReleaseGroup, sortAlbums } from './albums';

test.each([
  ['2027-05-15', false],
  ['2027-05-14', true],
  ['2027-04-15', true],
  ['2027-04-14', false],
])('on 14 May, counts a release of %s as recent: %s', (releaseDate, isRecent) => {
  expect(filterRecentAlbums([buildAlbum({ releaseDate })], TEST_TODAY).length === 1).toBe(isRecent);
});

test('sorts albums of one date by artist, then title', () => {
  const artistsById = {
    ada: buildArtist({ name: 'ada fern' }),
    tin: buildArtist({ name: 'Tin Lantern' }),
  };
  const albums = [
    buildAlbum({ artistId: 'tin', title: 'Afterimage' }),
    buildAlbum({ artistId: 'ada', title: 'Weeds' }),
    buildAlbum({ artistId: 'ada', title: 'Gulls' }),
  ];

  expect(sortAlbums(albums, artistsById, 'desc').map(album => album.title)).toEqual([
    'Gulls',
    'Weeds',
    'Afterimage',
  ]);
});

test.each([
  ['2027-05-08', 'thisWeek'],
  ['2027-05-07', 'lastWeek'],
  ['2027-05-01', 'lastWeek'],
  ['2027-04-30', '2027-04'],
  ['2027-05-21', 'nextWeek'],
])('on 14 May, groups a release of %s under %s', (releaseDate, expectedGroup) => {
  expect(getReleaseGroup(releaseDate, TEST_TODAY)).toBe(expectedGroup);
});

test('gives no total length when a track has none', () => {
  const album = buildAlbum({ tracks: [{ durationSeconds: 222 }, { durationSeconds: null }] });

  expect(getAlbumDurationSeconds(album)).toBeNull();
});
