import { describe, expect, test } from 'vitest';
import {
  buildSlotInput,
  createArtist,
  createPerformance,
  createVenue,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function fetchResults(q) {
  return (await server.guest.get('/search').query({ q }).expect(200)).body;
}

async function searchArtistNames(query) {
  return (await fetchResults(query)).artists.map(artist => artist.name);
}

async function searchPerformanceTitles(query) {
  return (await fetchResults(query)).performances.map(performance => performance.title);
}

async function createArtists(names) {
  for (const name of names) {
    await createArtist(server, { name });
  }
}

function createPerformanceOn(date, title, fields = {}) {
  const times = { startAt: `${date}T19:00:00Z`, endAt: `${date}T22:00:00Z` };
  return createPerformance(server, { title, ...times, ...fields });
}

test('groups results by type', async () => {
  const artist = await createArtist(server, { name: 'Breakfast Club' });
  const venue = await createVenue(server, { name: 'Club Meridian' });
  const performance = await createPerformance(server, { title: 'Club Night', venueId: venue.id });
  const { bio, members, ...artistSummary } = artist;

  expect(await fetchResults('club')).toEqual({
    performances: [performance],
    artists: [artistSummary],
    venues: [venue],
  });
});

test('refuses a blank query', async () => {
  const response = await server.guest.get('/search').query({ q: ' ' });

  expect(response.status).toBe(422);
});

test('returns at most 30 results in a group', async () => {
  await createArtists(Array.from({ length: 31 }, (_, index) => `Gulls ${index}`));

  expect(await searchArtistNames('gulls')).toHaveLength(30);
});

describe('matching', () => {
  test.each([
    ['sorlandet', 'Sørlandet'],
    ["it's late", 'It’s Late'],
    ['바다', '푸른바다밴드'],
    ['CAFÉ', 'Cafe Racer'],
    ['b', 'Paper Harbor'],
    ['arbo', 'Paper Harbor'],
    ['%', '100% Wool'],
    ['!!!', '!!!'],
  ])('finds %s in %s', async (query, name) => {
    await createArtists([name, 'Gulls']);

    expect(await searchArtistNames(query)).toEqual([name]);
  });

  test.each(['zzzz', '%', '_', '\\', "'"])('finds nothing for %s', async query => {
    await createPerformance(server, { lineup: [buildSlotInput(await createArtist(server))] });

    expect(await fetchResults(query)).toEqual({ performances: [], artists: [], venues: [] });
  });

  test.each(['harbour', 'papr harbor', 'paper hrabor'])('forgives the typo in %s', async query => {
    await createArtists(['Paper Harbor', 'Gulls']);

    expect(await searchArtistNames(query)).toEqual(['Paper Harbor']);
  });

  test('forgives a typo in a title', async () => {
    await createPerformance(server, { title: 'Midsummer Social' });

    expect(await searchPerformanceTitles('midsumer')).toEqual(['Midsummer Social']);
  });

  test('omits similar names when one contains the query', async () => {
    await createArtists(['Paper Harbor', 'Paper Harbour']);

    expect(await searchArtistNames('paper harbor')).toEqual(['Paper Harbor']);
  });

  test('omits distant names when one is close to the query', async () => {
    await createArtists(['Paper Harbor', 'Paper Hats']);

    expect(await searchArtistNames('paper harbour')).toEqual(['Paper Harbor']);
  });

  test('forgives no typo below three characters', async () => {
    await createArtists(['바람']);

    expect(await searchArtistNames('바랑')).toEqual([]);
  });

  test('finds a performance by a lineup artist', async () => {
    const artist = await createArtist(server, { name: 'Gulls' });
    await createPerformance(server, { title: 'Early Show', lineup: [buildSlotInput(artist)] });
    await createPerformance(server, { title: 'Late Show' });

    expect(await searchPerformanceTitles('gulls')).toEqual(['Early Show']);
  });

  test('finds a performance by its venue', async () => {
    const venue = await createVenue(server, { name: 'The Boathouse' });
    await createPerformance(server, { title: 'Early Show', venueId: venue.id });
    await createPerformance(server, { title: 'Late Show' });

    expect(await searchPerformanceTitles('boathouse')).toEqual(['Early Show']);
  });
});

describe('order', () => {
  test('lists exact, prefix, word prefix and substring matches in that order', async () => {
    const names = ['Harbor', 'Harbor Lights', 'Dry Harbor', 'Coldharbor'];
    await createArtists(names.toSorted());

    expect(await searchArtistNames('harbor')).toEqual(names);
  });

  test('lists upcoming performances soonest first, then past ones latest first', async () => {
    await createPerformanceOn('2027-03-01', 'Gulls in March');
    await createPerformanceOn('2027-04-01', 'Gulls in April');
    await createPerformanceOn('2027-07-01', 'Gulls in July');
    await createPerformanceOn('2027-06-01', 'Gulls in June');

    expect(await searchPerformanceTitles('gulls')).toEqual([
      'Gulls in June',
      'Gulls in July',
      'Gulls in April',
      'Gulls in March',
    ]);
  });

  test('counts a running performance as upcoming', async () => {
    await createPerformanceOn('2027-05-16', 'Gulls on Sunday');
    await createPerformanceOn('2027-05-15', 'Gulls on Saturday');
    server.now = new Date('2027-05-15T20:00:00Z');

    expect(await searchPerformanceTitles('gulls')).toEqual([
      'Gulls on Saturday',
      'Gulls on Sunday',
    ]);
  });

  test('lists a prefix match before an earlier substring match', async () => {
    await createPerformanceOn('2027-06-01', 'Seagulls');
    await createPerformanceOn('2027-07-01', 'Gulls in July');

    expect(await searchPerformanceTitles('gulls')).toEqual(['Gulls in July', 'Seagulls']);
  });

  test('ranks a lineup match like a title match', async () => {
    const artist = await createArtist(server, { name: 'Gulls' });
    await createPerformanceOn('2027-03-01', 'Gulls');
    await createPerformanceOn('2027-05-15', 'Early Show', { lineup: [buildSlotInput(artist)] });

    expect(await searchPerformanceTitles('gulls')).toEqual(['Early Show', 'Gulls']);
  });
});
