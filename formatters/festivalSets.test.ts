import { formatPickOverlaps } from './festivalSets';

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
