import { existsSync } from 'node:fs';
import path from 'node:path';
import { addDays, areIntervalsOverlapping, isSameDay } from 'date-fns';
import { range, uniq } from 'es-toolkit';
import { buildSampleCatalog } from './buildSampleCatalog';

const NOW = new Date('2027-05-14T18:45:00Z');
const catalog = buildSampleCatalog(NOW);
const catalogJson = JSON.stringify(catalog);
const slots = catalog.performances.flatMap(performance => performance.lineup);
const ids = [...Object.values(catalog).flat(), ...slots].map(entity => entity.id);

function findOverlaps(intervals, getKey) {
  return intervals.filter(first =>
    intervals.some(
      second =>
        first !== second &&
        getKey(first) === getKey(second) &&
        areIntervalsOverlapping(
          { start: first.startAt, end: first.endAt },
          { start: second.startAt, end: second.endAt },
        ),
    ),
  );
}

test('returns the same catalog at any time of one day', () => {
  expect(buildSampleCatalog(new Date('2027-05-14T00:10:00Z'))).toEqual(catalog);
});

test('gives each entity and slot a unique id', () => {
  expect(uniq(ids)).toHaveLength(ids.length);
});

test('refers only to ids in the catalog', () => {
  const referencedIds = catalogJson.match(/[0-9a-f]{8}-[0-9a-f-]{27}/g);

  expect(new Set(referencedIds)).toEqual(new Set(ids));
});

test('refers only to artwork files that exist', () => {
  const artworkUrls = uniq(catalogJson.match(/\/artwork\/[^"]+/g));

  expect(artworkUrls.filter(url => !existsSync(path.join(__dirname, url)))).toEqual([]);
});

test('links only to subdomains of example.com', () => {
  const origins = catalogJson.match(/https?:\/\/[^/"]+/g);

  expect(origins.filter(origin => !origin.endsWith('.example.com'))).toEqual([]);
});

test('keeps each slot within its performance', () => {
  const outOfRangeSlots = catalog.performances.flatMap(({ lineup, startAt, endAt }) =>
    lineup.filter(slot => slot.startAt < startAt || slot.endAt > endAt),
  );

  expect(outOfRangeSlots).toEqual([]);
});

test('gives no artist overlapping slots', () => {
  expect(findOverlaps(slots, slot => slot.artistId)).toEqual([]);
});

test('gives no stage overlapping slots', () => {
  expect(findOverlaps(slots, slot => `${slot.performanceId} ${slot.stage}`)).toEqual([]);
});

test('gives no venue overlapping performances', () => {
  expect(findOverlaps(catalog.performances, performance => performance.venueId)).toEqual([]);
});

test.each(range(7))('has seven performances today, %i days after a Friday', dayOffset => {
  const now = addDays(NOW, dayOffset);

  const { performances } = buildSampleCatalog(now);

  expect(performances.filter(({ startAt }) => isSameDay(startAt, now))).toHaveLength(7);
});
