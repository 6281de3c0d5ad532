import { formatOverlap, formatPickOverlaps, formatStageMove } from './timetable';

test.each([
  [-10, 'Move to Stage B, 10 min overlap'],
  [0, 'Move to Stage B, 0 min gap'],
  [5, 'Move to Stage B, 5 min gap'],
])('formats gapMinutes %d as "%s"', (gapMinutes, expectedText) => {
  expect(formatStageMove({ stage: 'Stage B', gapMinutes })).toBe(expectedText);
});

test('shortens a long artist name and keeps the overlap minutes', () => {
  expect(formatOverlap('🎸'.repeat(40), 10)).toBe(`Overlaps ${'🎸'.repeat(32)}… by 10 min`);
});

test.each([
  [[], true, null],
  [['A'], true, 'Overlaps A'],
  [['A'], false, 'Would overlap A by 10 min'],
  [['A', 'B'], true, 'Overlaps A and B'],
  [['A', 'B', 'C'], false, 'Would overlap A and 2 more'],
])('formats overlaps with %j when isPicked is %s', (artistNames, isPicked, expected) => {
  const overlaps = artistNames.map(artistName => ({ artistName, minutes: 10 }));

  expect(formatPickOverlaps(overlaps, isPicked)).toBe(expected);
});
