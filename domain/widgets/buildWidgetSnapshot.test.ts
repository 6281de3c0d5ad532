import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { buildPerformance, TEST_NOW } from '../../test/builders';
import { buildPickedSlot, buildSnapshot, findWidgetContent } from '../../test/widgetSnapshots';

const THURSDAY = '2027-05-13T10:00:00.000Z';
const WIDGET_KINDS = ['today', 'week', 'tickets', 'timetable', 'festivals'];

/** Returns the id and times of `count` events of 45 minutes, `intervalMinutes` apart. */
function listEventFields(count, intervalMinutes) {
  return range(count).map(index => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    startAt: addMinutes(TEST_NOW, index * intervalMinutes).toISOString(),
    endAt: addMinutes(TEST_NOW, index * intervalMinutes + 45).toISOString(),
  }));
}

test('a snapshot from Thursday lists Friday’s shows on Friday', () => {
  const snapshot = buildSnapshot({ shows: [buildPerformance()] }, THURSDAY);

  expect(findWidgetContent(snapshot, 'today', '2027-05-14T00:00Z').rows).toMatchObject([
    { title: 'Friday Session' },
  ]);
});

test.each(WIDGET_KINDS)('the %s widget is outdated when the seventh day ends', kind => {
  const snapshot = buildSnapshot({ shows: [buildPerformance()] }, THURSDAY);

  expect(findWidgetContent(snapshot, kind, '2027-05-19T23:59Z')).toBeDefined();
  expect(findWidgetContent(snapshot, kind, '2027-05-20T00:00Z')).toBeUndefined();
});

test('has no entries before the first sync', () => {
  const { entriesByKind } = buildSnapshot({ hasCatalog: false });

  expect(Object.values(entriesByKind).flat()).toEqual([]);
});

test('is identical a minute later when no content has changed', () => {
  const sources = { shows: [buildPerformance()], pickedSlots: [buildPickedSlot()] };

  expect(buildSnapshot(sources, '2027-05-14T18:46:00.000Z')).toEqual(buildSnapshot(sources));
});

test('ends each day at the device’s midnight across a daylight saving change', () => {
  setTimeZone('Europe/Berlin');

  const { entriesByKind } = buildSnapshot({}, '2027-03-27T12:00:00.000Z');

  expect(entriesByKind.today.slice(0, 2)).toMatchObject([
    { endMs: Date.parse('2027-03-27T23:00Z'), utcOffsetMinutes: 60 },
    { endMs: Date.parse('2027-03-28T22:00Z'), utcOffsetMinutes: 120 },
  ]);
});

test('merges consecutive entries of equal content', () => {
  expect(buildSnapshot().entriesByKind.tickets).toHaveLength(1);
});

test('stays under 120 kB for a week of 800 shows and 70 picks', () => {
  const shows = listEventFields(800, 11).map(buildPerformance);
  const pickedSlots = listEventFields(70, 60).map(buildPickedSlot);

  expect(JSON.stringify(buildSnapshot({ shows, pickedSlots })).length).toBeLessThan(120_000);
});

test('limits a widget to 200 entries', () => {
  const pickedSlots = listEventFields(140, 60).map(buildPickedSlot);

  expect(buildSnapshot({ pickedSlots }).entriesByKind.timetable).toHaveLength(200);
});
