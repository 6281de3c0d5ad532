import { range } from 'es-toolkit';
import {
  buildArtist,
  buildPerformance,
  buildSlot,
  buildTimeRange,
  buildVenue,
  TEST_NOW,
} from '../test/builders';
import { buildSearchIndex, searchCatalog } from './catalogSearch';

function runSearch(query, catalog) {
  const index = buildSearchIndex({ performances: [], artists: [], venues: [], ...catalog });
  return searchCatalog(index, query, TEST_NOW);
}

function findArtistNames(query, names) {
  const artists = names.map(name => buildArtist({ id: name, name }));
  return runSearch(query, { artists }).artists.map(artist => artist.name);
}

function findPerformanceIds(query, catalog) {
  return runSearch(query, catalog).performances.map(performance => performance.id);
}

function buildPerformanceOn(date, fields = {}) {
  return buildPerformance({ id: date, ...buildTimeRange(date, '18:00'), ...fields });
}

test.each([
  ['sorlandet', 'Sørlandet'],
  ["it's late", 'It’s Late'],
  ['바다', '푸른바다밴드'],
  ['ANAIS', 'Anaïs'],
])('finds %s in %s', (query, name) => {
  expect(findArtistNames(query, [name, 'Kite Repair'])).toEqual([name]);
});

test('ranks exact, prefix, word prefix and substring matches in that order', () => {
  const names = ['Afterclub', 'Book Club', 'Club Night', 'Club'];

  expect(findArtistNames('club', names)).toEqual(['Club', 'Club Night', 'Book Club', 'Afterclub']);
});

test('sorts names of equal rank alphabetically', () => {
  expect(findArtistNames('club', ['Swim Club', 'Book Club'])).toEqual(['Book Club', 'Swim Club']);
});

test('keeps the best 30 matches of a group', () => {
  const names = findArtistNames('zebra', [...range(40).map(index => `A Zebra ${index}`), 'Zebra']);

  expect(names).toHaveLength(30);
  expect(names[0]).toBe('Zebra');
});

test('finds nothing for a query that normalizes to no text', () => {
  expect(findArtistNames('’', ['It’s Late'])).toEqual([]);
});

test('lists running and upcoming shows soonest first, then past shows latest first', () => {
  const dates = ['2027-05-10', '2027-05-12', '2027-05-14', '2027-05-20'];
  const performances = dates.map(date => buildPerformanceOn(date));

  expect(findPerformanceIds('session', { performances })).toEqual([
    '2027-05-14',
    '2027-05-20',
    '2027-05-12',
    '2027-05-10',
  ]);
});

test('ranks an exact past title above a partial upcoming one', () => {
  const performances = [
    buildPerformanceOn('2027-05-20'),
    buildPerformanceOn('2027-05-10', { title: 'Session' }),
  ];

  expect(findPerformanceIds('session', { performances })).toEqual(['2027-05-10', '2027-05-20']);
});

test('finds a show by an artist in its lineup', () => {
  const performances = [
    buildPerformance({ lineup: [buildSlot()] }),
    buildPerformance({ id: 'other' }),
  ];

  expect(findPerformanceIds('harbor', { performances, artists: [buildArtist()] })).toEqual([
    'performance-1',
  ]);
});

test('finds a show by its venue', () => {
  const performances = [buildPerformance(), buildPerformance({ id: 'other', venueId: 'venue-2' })];

  expect(findPerformanceIds('meridian', { performances, venues: [buildVenue()] })).toEqual([
    'performance-1',
  ]);
});
