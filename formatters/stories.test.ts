import { keyBy, range } from 'es-toolkit';
import {
  buildAlbum,
  buildArtist,
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildSetlist,
  buildSlot,
  buildVenue,
  TEST_TODAY,
} from '../test/builders';
import {
  buildAlbumStory,
  buildArtistStory,
  buildFestivalStory,
  buildPerformanceStory,
  buildSetlistStory,
} from './stories';

const acts = range(30).map(index => buildArtist({ id: `act-${index}`, name: `Act ${index}` }));
const context = {
  artistsById: keyBy([buildArtist(), ...acts], artist => artist.id),
  venuesById: { 'venue-1': buildVenue() },
  today: TEST_TODAY,
};

test('gives tonight’s show its absolute date', () => {
  expect(buildPerformanceStory(buildPerformance(), context).overline).toBe('Fri 14 May · 19:30');
});

test('says that a show is cancelled', () => {
  const story = buildPerformanceStory(buildPerformance({ status: 'cancelled' }), context);

  expect(story.isCancelled).toBe(true);
});

test('lists only the acts that a show’s title does not name', () => {
  const lineup = [buildSlot({ artistId: 'act-0' }), buildSlot()];

  const story = buildPerformanceStory(buildPerformance({ title: 'Paper Harbor', lineup }), context);

  expect(story.detail).toBe('With Act 0');
});

test('gives an artist’s next show with its venue and set time', () => {
  const nextSlot = { ...buildSlot(), performance: buildPerformance() };

  expect(buildArtistStory(buildArtist(), nextSlot, context)).toMatchObject({
    subtitle: 'Live Fri 14 May',
    detail: 'Club Meridian · 20:30',
  });
});

test('leads a festival’s bill with each day’s last set on the first stage', () => {
  const buildSet = (artistId, stage, time) =>
    buildSlot({ artistId, stage, startAt: `2027-05-${time}:00.000Z` });
  const fridayLineup = [
    buildSet('act-0', 'Stage A', '21T19:00'),
    buildSet('act-1', 'Stage A', '21T21:00'),
    buildSet('act-2', 'Stage B', '21T23:00'),
  ];
  const saturdayLineup = [buildSet('act-3', 'Stage A', '22T21:00')];
  const days = [fridayLineup, saturdayLineup].map(lineup => buildFestivalDay({ lineup }));

  const story = buildFestivalStory(buildFestival(), days, context);

  expect(story.detail).toBe('Act 1 · Act 3 · Act 0 · Act 2');
});

test('counts the acts that do not fit on the bill', () => {
  const day = buildFestivalDay({ lineup: acts.map(act => buildSlot({ artistId: act.id })) });

  expect(buildFestivalStory(buildFestival(), [day], context).detail).toMatch(/Act 12 · \+17 more$/);
});

test('says when an unreleased album comes out', () => {
  const story = buildAlbumStory(buildAlbum({ releaseDate: '2027-06-04' }), context);

  expect(story.overline).toBe('Album · Out 4 Jun 2027');
});

test('numbers the encore after the main set', () => {
  const songs = [
    { title: 'Pier Nine', isEncore: true },
    { title: 'Gulls', isEncore: false },
  ];

  expect(buildSetlistStory(buildSetlist({ songs }), buildPerformance(), context).songs).toEqual([
    { position: 1, title: 'Gulls', isFirstEncore: false },
    { position: 2, title: 'Pier Nine', isFirstEncore: true },
  ]);
});
