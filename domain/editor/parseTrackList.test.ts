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

test('keeps a numeric title in a cell beside its length', () => {
  expect(parseTrackList('22\t3:50')).toEqual([{ title: '22', duration: '3:50' }]);
});

test('returns no tracks for blank text', () => {
  expect(parseTrackList(' \n')).toEqual([]);
});
