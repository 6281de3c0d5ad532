import { range } from 'es-toolkit';
import { fitFontSize, splitIntoColumns } from './storyLayout';

const box = { width: 296, height: 60, minFontSize: 19, maxFontSize: 44 };
const limits = { maxSingleColumnCount: 9, maxItemCount: 26 };

test.each([
  ['a short title at the maximum', 'Owed', 44],
  ['a medium title on one line', 'Low Sun Festival', 31],
  ['a long word unbroken', 'Donaudampfschifffahrt', 24],
  ['Korean characters as wide ones', '푸른바다밴드공연', 31],
  ['a 120-character title at the minimum', 'long title '.repeat(11), 19],
])('sizes %s', (_title, title, expectedFontSize) => {
  expect(fitFontSize(title, box)).toBe(expectedFontSize);
});

test.each([
  [0, []],
  [9, [9]],
  [10, [5, 5]],
  [25, [13, 12]],
  [40, [13, 13]],
])('splits %i items into columns of %j', (itemCount, expectedLengths) => {
  const { columns } = splitIntoColumns(range(itemCount), limits);

  expect(columns.map(column => column.length)).toEqual(expectedLengths);
});

test('counts the items past the limit', () => {
  expect(splitIntoColumns(range(40), limits).hiddenCount).toBe(14);
});
