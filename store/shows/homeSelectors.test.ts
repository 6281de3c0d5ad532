import { range } from 'es-toolkit';
import { buildFestival, buildNewsItem, buildPerformance, buildVenue } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { setCurrentTime } from '../deviceSlice';
import { selectHomeContent } from './homeSelectors';

const venues = [buildVenue(), buildVenue({ id: 'venue-2', city: 'Wexmouth' })];

const getIds = entities => entities.map(entity => entity.id);

async function launchStore(catalog, city = null) {
  const phone = await createTestPhone({ catalog, slices: { preferences: { city } } });
  return phone.launchStore();
}

async function loadHomeContent(catalog, city = null) {
  return selectHomeContent((await launchStore(catalog, city)).getState());
}

test('sorts today’s shows by start time', async () => {
  const { todayShows } = await loadHomeContent({
    performances: [
      buildPerformance({ id: 'evening' }),
      buildPerformance({ id: 'noon', startAt: '2027-05-14T12:00:00.000Z' }),
    ],
  });

  expect(getIds(todayShows)).toEqual(['noon', 'evening']);
});

test('takes this week as the six days after today', async () => {
  const performances = ['14T23:59', '15T00:00', '20T23:59', '21T00:00'].map(id =>
    buildPerformance({ id, startAt: `2027-05-${id}:00.000Z`, endAt: '2027-05-21T02:00:00.000Z' }),
  );

  const { weekShows } = await loadHomeContent({ performances });

  expect(getIds(weekShows)).toEqual(['15T00:00', '20T23:59']);
});

test('lists six shows of a busy week', async () => {
  const times = { startAt: '2027-05-15T20:00:00.000Z', endAt: '2027-05-15T22:00:00.000Z' };
  const performances = range(80).map(index => buildPerformance({ id: `show-${index}`, ...times }));

  const { weekShows } = await loadHomeContent({ performances });

  expect(weekShows).toHaveLength(6);
});

test('counts every show of a busy week', async () => {
  const times = { startAt: '2027-05-15T20:00:00.000Z', endAt: '2027-05-15T22:00:00.000Z' };
  const performances = range(80).map(index => buildPerformance({ id: `show-${index}`, ...times }));

  const { weekShowCount } = await loadHomeContent({ performances });

  expect(weekShowCount).toBe(80);
});

test('lists the three newest stories', async () => {
  const news = range(10, 14).map(day =>
    buildNewsItem({ id: `may-${day}`, publishedAt: `2027-05-${day}T09:00:00.000Z` }),
  );

  const { newsItems } = await loadHomeContent({ news });

  expect(getIds(newsItems)).toEqual(['may-13', 'may-12', 'may-11']);
});

test('keeps only the shows of the remembered city', async () => {
  const performances = [buildPerformance(), buildPerformance({ id: 'local', venueId: 'venue-2' })];

  const { todayShows } = await loadHomeContent({ venues, performances }, 'Wexmouth');

  expect(getIds(todayShows)).toEqual(['local']);
});

test('keeps only the festivals of the remembered city', async () => {
  const festivals = [buildFestival(), buildFestival({ id: 'local', venueId: 'venue-2' })];

  const content = await loadHomeContent({ venues, festivals }, 'Wexmouth');

  expect(getIds(content.festivals)).toEqual(['local']);
});

test('ignores a remembered city that has no venue', async () => {
  const { todayShows } = await loadHomeContent({ performances: [buildPerformance()] }, 'Wexmouth');

  expect(todayShows).toHaveLength(1);
});

test.each([
  ['keeps a festival during its last night', '2027-05-24T01:00:00Z', 1],
  ['drops a festival on the morning after', '2027-05-24T06:00:00Z', 0],
])('%s', async (_name, now, expectedCount) => {
  const store = await launchStore({ festivals: [buildFestival()] });

  store.dispatch(setCurrentTime(Date.parse(now)));

  expect(selectHomeContent(store.getState()).festivals).toHaveLength(expectedCount);
});

test('returns the same object after a minute tick', async () => {
  const store = await launchStore({
    performances: [buildPerformance()],
    festivals: [buildFestival()],
  });
  const content = selectHomeContent(store.getState());

  store.dispatch(setCurrentTime(Date.parse('2027-05-14T18:46:00Z')));

  expect(selectHomeContent(store.getState())).toBe(content);
});

test('follows a change of time zone on the same date', async () => {
  const times = { startAt: '2027-05-15T01:00:00.000Z', endAt: '2027-05-15T03:00:00.000Z' };
  const store = await launchStore({ performances: [buildPerformance(times)] });
  expect(selectHomeContent(store.getState()).todayShows).toEqual([]);

  setTimeZone('America/New_York');
  store.dispatch(setCurrentTime(Date.now()));

  expect(selectHomeContent(store.getState()).todayShows).toHaveLength(1);
});
