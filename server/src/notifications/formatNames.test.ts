import { expect, test } from 'vitest';
import { formatNames } from './formatNames.ts';

test('lists a repeated name once', () => {
  expect(formatNames(['A', 'B', 'A'])).toBe('A and B');
});

test('counts the names after the third', () => {
  expect(formatNames(['A', 'B', 'C', 'D', 'E'])).toBe('A, B, C and 2 more');
});
