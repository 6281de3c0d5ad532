import { parseSetlist } from './parseSetlist';

test.each(['Encore', 'ENCORE:', '-- Encore 1 --'])('marks the songs after "%s"', heading => {
  expect(parseSetlist(`1. Gulls\r\n${heading}\r\n2. Pier Nine`)).toEqual([
    { title: 'Gulls', isEncore: false },
    { title: 'Pier Nine', isEncore: true },
  ]);
});

test('keeps a title that only starts with "Encore"', () => {
  expect(parseSetlist('Encore une fois')).toEqual([{ title: 'Encore une fois', isEncore: false }]);
});
