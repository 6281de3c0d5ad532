import { range } from 'es-toolkit';
import { buildPerformance, buildSlot } from '../test/builders';
import {
  filterShowsOnDate,
  findFirstUnendedIndex,
  findNextShow,
  getLineupExcerpt,
  groupShowsIntoTours,
  takeShowsAcrossDays,
} from './showLists';

const buildShowAt = (startAt, fields = {}) =>
  buildPerformance({ id: startAt, startAt: `${startAt}:00.000Z`, ...fields });

/** Six one-hour slots from 12:00 on 14 May. */
const hourlySlots = range(12, 18).map(hour =>
  buildSlot({
    startAt: `2027-05-14T${hour}:00:00.000Z`,
    endAt: `2027-05-14T${hour + 1}:00:00.000Z`,
  }),
);

describe('filterShowsOnDate', () => {
  test('lists a show that ends at midnight under its start date only', () => {
    const show = buildShowAt('2027-05-14T20:00', { endAt: '2027-05-15T00:00:00.000Z' });

    expect(filterShowsOnDate([show], '2027-05-14')).toEqual([show]);
    expect(filterShowsOnDate([show], '2027-05-15')).toEqual([]);
  });

  test('lists a show that starts at midnight under the new date only', () => {
    const show = buildShowAt('2027-05-15T00:00');

    expect(filterShowsOnDate([show], '2027-05-14')).toEqual([]);
    expect(filterShowsOnDate([show], '2027-05-15')).toEqual([show]);
  });

  test.each([
    ['America/Los_Angeles', '2027-05-14'],
    ['Pacific/Auckland', '2027-05-15'],
  ])('uses the start date on a device in %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);
    const show = buildShowAt('2027-05-15T03:00');

    expect(filterShowsOnDate([show], expectedDate)).toEqual([show]);
  });

  test('includes the last hour of a 25-hour day', () => {
    setTimeZone('Europe/Berlin');
    const show = buildShowAt('2027-10-31T22:30');

    expect(filterShowsOnDate([show], '2027-10-31')).toEqual([show]);
  });
});

describe('takeShowsAcrossDays', () => {
  const saturdayShows = [18, 19, 20].map(hour => buildShowAt(`2027-05-15T${hour}:00`));
  const sundayShow = buildShowAt('2027-05-16T20:00');

  test('includes a later day when an earlier one exceeds the limit', () => {
    expect(takeShowsAcrossDays([saturdayShows, [], [sundayShow]], 3)).toEqual([
      saturdayShows[0],
      saturdayShows[1],
      sundayShow,
    ]);
  });

  test('fills the limit from one day when the others are empty', () => {
    expect(takeShowsAcrossDays([[], saturdayShows], 3)).toEqual(saturdayShows);
  });
});

test('findNextShow skips a cancelled show', () => {
  const shows = [
    buildShowAt('2027-05-15T20:00', { status: 'cancelled' }),
    buildShowAt('2027-05-18T20:00'),
  ];

  expect(findNextShow(shows, '2027-05-14')).toBe(shows[1]);
});

test.each([
  ['before any starts', '11:00', 0],
  ['at the instant that one ends', '14:00', 2],
  ['after all have ended', '23:00', 0],
])('findFirstUnendedIndex %s', (_name, time, expectedIndex) => {
  expect(findFirstUnendedIndex(hourlySlots, `2027-05-14T${time}:00.000Z`)).toBe(expectedIndex);
});

describe('getLineupExcerpt', () => {
  test('starts at the running slot', () => {
    expect(getLineupExcerpt(hourlySlots, 3, '2027-05-14T13:30:00.000Z')).toEqual(
      hourlySlots.slice(1, 4),
    );
  });

  test('keeps its length near the end of the lineup', () => {
    expect(getLineupExcerpt(hourlySlots, 3, '2027-05-14T17:30:00.000Z')).toEqual(
      hourlySlots.slice(3),
    );
  });
});

describe('groupShowsIntoTours', () => {
  const buildLineup = (...artistIds) => artistIds.map(artistId => buildSlot({ artistId }));

  test('groups dates by the act that starts last', () => {
    const shows = [
      buildShowAt('2027-05-15T20:00', { lineup: buildLineup('support', 'first') }),
      buildShowAt('2027-05-16T20:00', { lineup: buildLineup('support', 'second') }),
      buildShowAt('2027-05-17T20:00', { lineup: buildLineup('first') }),
    ];

    expect(groupShowsIntoTours(shows)).toMatchObject([
      {
        headlinerId: 'first',
        firstShow: shows[0],
        lastShow: shows[2],
        shows: [shows[0], shows[2]],
      },
      { headlinerId: 'second', shows: [shows[1]] },
    ]);
  });

  test('groups dates without a lineup by title', () => {
    const shows = ['North', 'South', 'North'].map(title => buildPerformance({ title }));

    expect(groupShowsIntoTours(shows).map(tour => tour.shows.length)).toEqual([2, 1]);
  });
});
