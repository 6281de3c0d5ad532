import { parseTrackList } from './parseTrackList';

const expectedTracks = [
  { title: 'Gulls', duration: '3:42' },
  { title: '1979', duration: '4:18' },
];

test.each([
  ['numbers with dots', '1. Gulls 3:42\n2. 1979 4:18'],
  ['padded numbers and parentheses', '01 - Gulls (3:42)\n02 - 1979 (4:18)'],
  ['bare numbers in sequence', '1 Gulls – 3:42\n2 1979 – 4:18'],
  ['vinyl sides', 'A1. Gulls [3:42]\nB1. 1979 [4:18]'],
  ['table cells under a header', '#\tTitle\tLength\n1\tGulls\t3:42\n2\t1979\t4:18'],
  ['table cells with an artist', 'Gulls\tPaper Harbor\t3:42\n1979\tPaper Harbor\t4:18'],
  ['quoted titles above a total', '1.\t"Gulls"\t3:42\n2.\t"1979"\t4:18\nTotal length:\t8:00'],
  ['one cell a line', '1\nGulls\nPaper Harbor\n3:42\n2\n1979\nPaper Harbor\n4:18'],
  ['numbers on their own lines', '1.\nGulls 3:42\n2.\n1979 4:18'],
  ['lengths on their own lines', 'Gulls\n3:42\n1979\n4:18'],
  ['CRLF, blank lines and no-break spaces', '\r\n1.\u00a0Gulls\u00a03:42\r\n\r\n2. 1979 4:18\r\n'],
  [
    'Bandcamp’s rows with their links',
    '\t\r\n1.\r\nGulls 3:42 video\r\nlyrics\r\nbuy track\r\n\t\r\n2.\r\n1979 4:18\r\nbuy track',
  ],
  ['a selection that lacks the first number', 'Gulls 3:42\nbuy track\n2.\n1979 4:18'],
  [
    'Spotify’s rows under their header',
    '#\nTitle\nPlays\n\n1\nGulls\nE\nPaper Harbor\n12,041\n3:42\n\n2\n1979\nPaper Harbor\n4:18',
  ],
  ['discs that each start at 1', 'Disc 1\n1\nGulls\n3:42\nDisc 2\n1\n1979\n4:18'],
  ['unnumbered rows of three lines', 'Gulls\nPaper Harbor\n3:42\n1979\nPaper Harbor\n4:18'],
  ['Apple Music’s rows', '1\n\u200eGulls\nPREVIEW\n3:42\n\u200b\n2\n\u200e1979\nPREVIEW\n4:18'],
  [
    'Wikipedia’s cells of several lines',
    'Slow Ferry track listing\nNo.\tTitle\tWriter(s)\tLength\n1.\t"Gulls"[a]\t\nOkafor\nFern\n3:42\n2.\t"1979"\tOkafor\t4:18',
  ],
  ['numbered titles above their lengths', '1. Gulls\n3:42\n2. 1979\n4:18'],
  ['side headings', 'Side one\n1. “Gulls” – 3:42\nSide B:\n1. “1979” – 4:18'],
])('reads %s', (_format, text) => {
  expect(parseTrackList(text)).toEqual(expectedTracks);
});

test.each([
  '1979',
  '99 Problems',
  '4:44',
  '10:15 Saturday Night',
  '22',
  '3.14',
  '1-800-273-8255',
  '바다',
])('keeps the bare title %s', title => {
  expect(parseTrackList(`Gulls\n${title}\nPier Nine`)[1]).toEqual({ title, duration: '' });
});

test('keeps the number that starts a title in a numbered list', () => {
  expect(parseTrackList('1. 99 Problems')).toEqual([{ title: '99 Problems', duration: '' }]);
});

test.each(['22\t3:50', '22\t\t3:50\tPaper Harbor\tSlow Ferry', '1\n22\n3:50', '1.\n22 3:50'])(
  'keeps the numeric title of the single track %j',
  text => {
    expect(parseTrackList(text)).toEqual([{ title: '22', duration: '3:50' }]);
  },
);

test('keeps a title that has the form of a length in a row of several lines', () => {
  expect(parseTrackList('1\n4:44\nPaper Harbor\n4:45\n2\nGulls\n3:42')[0]).toEqual({
    title: '4:44',
    duration: '4:45',
  });
});

test('keeps numbered tracks that have no length yet', () => {
  expect(parseTrackList('1.\nGulls\n2.\n1979 4:18\n3.\nPier Nine')).toHaveLength(3);
});

test('removes the quotes of a title that has a note', () => {
  expect(parseTrackList('1.\t"Gulls" (featuring Ada Fern)\t3:42')[0].title).toBe(
    'Gulls (featuring Ada Fern)',
  );
});

test('returns no tracks for blank text', () => {
  expect(parseTrackList(' \n')).toEqual([]);
});
