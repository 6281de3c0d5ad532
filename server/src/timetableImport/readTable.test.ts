import { describe, expect, test } from 'vitest';
import { readTable } from './readTable.ts';

const HEADER = 'Artist,Stage,Day,Start,End';
const ROW = 'Paper Harbor,River Stage,Friday,19:30,20:15';
const TEXT = `${HEADER}\n${ROW}`;
const CELLS = {
  artist: 'Paper Harbor',
  stage: 'River Stage',
  day: 'Friday',
  date: '',
  start: '19:30',
  end: '20:15',
};

function buildText(artistCells, delimiter = ',') {
  const rows = artistCells.map(artistCell => [artistCell, 'The Tent', 'Friday', '19:30', '20:15']);
  return [HEADER.split(','), ...rows].map(cells => cells.join(delimiter)).join('\n');
}

function readArtistNames(text) {
  return readTable(text).map(row => row.cells.artist);
}

test.each([
  ['commas', TEXT],
  ['semicolons', TEXT.replaceAll(',', ';')],
  ['tabs', TEXT.replaceAll(',', '\t')],
  ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['blank rows', `\n${HEADER}\n\n,,,,\n${ROW}\n \n`],
  ['no-break spaces', TEXT.replaceAll(' ', '\u00a0')],
  ['spaces around quoted cells', TEXT.replaceAll(/[^,\n]+/g, ' "$&" ')],
  ['a title', `"Low Sun; day, stage and more\n${TEXT}`],
  ['comments', `// name,Low Sun\n// ${HEADER}\n// Provisional\n${ROW}`],
  ['a code fence', `\`\`\`csv\n${TEXT}\n\`\`\``],
  ['other columns', `Notes,${HEADER},Title\nLoud,${ROW},Album launch`],
  [
    'other column names and order',
    'END TIME,Start (BST),day,Location,Act\n20:15,19:30,Friday,River Stage,Paper Harbor',
  ],
  ['a second header', `Stage,Artist,Day,Time\n${TEXT}`],
])('reads text with %s', (_form, text) => {
  expect(readTable(text).map(row => row.cells)).toEqual([CELLS]);
});

test('counts title lines and blank lines in line numbers', () => {
  expect(readTable(`Low Sun\r\n\r\n${HEADER}\r\n\r\n${ROW}`)).toMatchObject([{ lineNumber: 5 }]);
});

test('counts the lines within a quoted cell in line numbers', () => {
  const rows = readTable(buildText(['"Gulls\nand\nFriends"', 'Paper Harbor']));

  expect(rows).toMatchObject([{ lineNumber: 2 }, { lineNumber: 5 }]);
});

test('reads a name that starts like a comment', () => {
  expect(readArtistNames(buildText(['//Static//']))).toEqual(['//Static//']);
});

describe.each([',', '\t'])('with the delimiter %j', delimiter => {
  test('unquotes quoted cells', () => {
    const text = buildText(['"Salt, Then Rain"', '"The ""Gulls"""', '"Two\nLines"'], delimiter);

    expect(readArtistNames(text)).toEqual(['Salt, Then Rain', 'The "Gulls"', 'Two Lines']);
  });

  test.each(['"Little" Ida', '"Unclosed', '12" Club'])('keeps the stray quotes of %s', name => {
    const text = buildText([name, 'Gulls', '"Paper Harbor"'], delimiter);

    expect(readArtistNames(text)).toEqual([name, 'Gulls', 'Paper Harbor']);
  });
});

test('does not join tab-separated rows between two stray quotes', () => {
  const names = ['"Unclosed', 'Gulls', 'Club 12"'];

  expect(readArtistNames(buildText(names, '\t'))).toEqual(names);
});

test('marks a row with an unquoted delimiter as misaligned', () => {
  const [row] = readTable('Day,Time,Stage,Artist\nFriday,19:30,The Tent,Salt, Then Rain');

  expect(row.alignmentError).toContain('“Then Rain” is past the last column');
});

test('marks a row with another delimiter as misaligned', () => {
  const [row] = readTable(`${HEADER}\nGulls;The Tent;Friday;19:30`);

  expect(row.alignmentError).toContain('isn’t split into columns');
});

test('reads 10,000 rows', () => {
  expect(readTable(buildText(Array(10_000).fill('Gulls')))).toHaveLength(10_000);
});

test.each([
  ['no header', ROW, 'We can’t find a header row'],
  ['a header after 100,000 characters', '\n'.repeat(100_000) + TEXT, 'We can’t find a header row'],
  ['no artist column', 'Stage,Day,Start', 'line 1 has no artist column'],
  ['no stage column', 'Low Sun\nArtist;Day;Start', 'line 2 has no stage column'],
  ['no start column', 'Artist,Stage,Day,End', 'no start column'],
  ['no day column', 'Artist,Stage,Time\nGulls,The Tent,7 PM - 8 PM', 'no day column'],
  ['a repeated column', `${HEADER},Artist`, 'more than one “Artist” column'],
  ['no rows', HEADER, 'no sets below the header'],
  ['10,001 rows', buildText(Array(10_001).fill('Gulls')), 'The limit is 10,000 rows'],
  ['a long name', buildText(['x'.repeat(301)]), 'on line 2. Use at most 300 characters'],
  ['NUL in a name', buildText(['Gulls\0']), 'on line 2. Remove the unreadable character'],
])('refuses text with %s', (_cause, text, message) => {
  expect(() => readTable(text)).toThrow(message);
});
