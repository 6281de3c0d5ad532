import { getServiceName, parseImageUrl, parseLinkList, parseWebUrl } from './webLinks';

test('adds https:// to an address without a scheme', () => {
  expect(parseWebUrl(' tickets.example.com/1?a=b ')).toBe('https://tickets.example.com/1?a=b');
});

test('keeps an http link', () => {
  expect(parseWebUrl('http://example.com')).toBe('http://example.com');
});

test.each([
  'bandcamp slow ferry',
  'javascript:alert(1)',
  'spotify:album:1',
  'fan@example.com',
  'https://',
  '3.50',
])('refuses "%s"', text => {
  expect(parseWebUrl(text)).toBeNull();
});

test('refuses an http image', () => {
  expect(parseImageUrl('http://example.com/cover.jpg')).toBeNull();
});

test.each([
  ['https://paperharbor.bandcamp.com/album/1', 'Bandcamp'],
  ['https://music.youtube.com/playlist?list=1', 'YouTube Music'],
  ['https://www.youtube.com/watch?v=1', 'YouTube'],
  ['https://www.notspotify.com/spotify.com', 'notspotify.com'],
])('names %s as %s', (url, expectedName) => {
  expect(getServiceName(url)).toBe(expectedName);
});

test('finds each link once among other words', () => {
  const { rows } = parseLinkList('Listen: https://youtu.be/1, tidal.com/2\n\nhttps://youtu.be/1');

  expect(rows).toEqual([
    { label: 'YouTube', url: 'https://youtu.be/1' },
    { label: 'Tidal', url: 'https://tidal.com/2' },
  ]);
});

test('names the line that has no link', () => {
  expect(parseLinkList('tidal.com/2\nslow ferry').error).toBe('Line 2 has no web address');
});
