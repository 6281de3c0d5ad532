import { expect, test } from 'vitest';
import { buildSets } from './buildSets.ts';
import { readTable } from './readTable.ts';

const FESTIVAL = { startDate: '2027-05-21', endDate: '2027-05-23', timeZone: 'UTC' };

function buildFromLines(...lines) {
  const rows = readTable(['Artist,Stage,Day,Time', ...lines].join('\n'));
  return buildSets(rows, FESTIVAL, name => name.toLowerCase());
}

test.each([
  ['at the next start on its stage', 'Ida,TENT,Fri,19:40', '2027-05-21T19:40:00.000Z'],
  ['after at most 60 minutes', 'Ida,Tent,Fri,21:00', '2027-05-21T20:00:00.000Z'],
  ['regardless of other stages', 'Ida,River,Fri,19:40', '2027-05-21T20:00:00.000Z'],
  ['regardless of a simultaneous start', 'Ida,Tent,Fri,19:00', '2027-05-21T20:00:00.000Z'],
])('infers a missing end %s', (_rule, otherLine, endAt) => {
  const { sets } = buildFromLines(otherLine, 'Gulls,Tent,Fri,19:00');

  expect(sets[1]).toMatchObject({ endAt, isEndInferred: true });
});

test('keeps a written end that overlaps the next set on its stage', () => {
  const { sets } = buildFromLines('Gulls,Tent,Fri,19:00-21:00', 'Ida,Tent,Fri,19:30-20:00');

  expect(sets).toMatchObject([
    { endAt: '2027-05-21T21:00:00.000Z', isEndInferred: false },
    { artistName: 'Ida' },
  ]);
});

test('keeps the first of two duplicate rows and reports the second', () => {
  expect(buildFromLines('Gulls,Tent,Fri,19:00', 'GULLS,tent,21 May,7pm')).toMatchObject({
    sets: [{ lineNumber: 2 }],
    invalidRows: [{ lineNumber: 3, message: expect.stringContaining('duplicate of line 2') }],
  });
});

test.each([
  [',Tent,Fri,19:00', 'This row has no artist.'],
  ['Gulls,,Fri,19:00', '“Gulls” has no stage.'],
  ['Gulls,Tent,Fri', '“Gulls” has no start time.'],
])('reports the empty cell in %s', (line, message) => {
  expect(buildFromLines(line).invalidRows).toMatchObject([{ lineNumber: 2, message }]);
});
