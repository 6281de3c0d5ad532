import { parseCoordinates, parseDuration, parseLatitude, parseWholeNumber } from './parseNumbers';

test.each(['1200', '1,200', '1.200', '1 200', ' 1200 '])('reads "%s" as 1200', text => {
  expect(parseWholeNumber(text)).toBe(1200);
});

test.each(['', '1.5', '12,00', '-3', '1e3', 'about 200'])(
  'reads no whole number from "%s"',
  text => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);

test.each(['-53.48', '-53,48', '−53.48', '53.48° S'])('reads the latitude "%s"', text => {
  expect(parseLatitude(text)).toBe(-53.48);
});

test.each(['', 'north', '2.24 W', '53.48, -2.24', '53°28′48″N'])(
  'reads no latitude from "%s"',
  text => {
    expect(parseLatitude(text)).toBeNull();
  },
);

test.each([
  '53.48, -2.24',
  '53.48,-2.24',
  '53.48 -2.24',
  '53,48, -2,24',
  '53,48; -2,24',
  '(53.48, -2.24)',
  '53.48° N, 2.24° W',
])('reads the pair "%s"', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 53.48, lng: -2.24 });
});

test.each(['53,48', '2,24° W'])('does not read the decimal comma of "%s" as a pair', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each([
  ['3:42', 222],
  ['63:42', 3822],
  ['1:03:42', 3822],
  ['3:72', null],
  ['342', null],
])('reads the duration "%s" as %s', (text, expectedSeconds) => {
  expect(parseDuration(text)).toBe(expectedSeconds);
});
