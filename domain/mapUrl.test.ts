import { buildMapUrl } from './mapUrl';

const venue = { name: 'Moss & Co (Upstairs)', lat: 53.48, lng: -2.24 };

test('builds a geo: URL with an encoded label on Android', () => {
  expect(buildMapUrl(venue, 'android')).toBe(
    'geo:0,0?q=53.480000,-2.240000(Moss%20%26%20Co%20%28Upstairs%29)',
  );
});

test('builds an Apple Maps URL with an encoded label on iOS', () => {
  expect(buildMapUrl(venue, 'ios')).toBe(
    'https://maps.apple.com/?ll=53.480000,-2.240000&q=Moss%20%26%20Co%20%28Upstairs%29',
  );
});

test('writes a longitude near zero without an exponent', () => {
  expect(buildMapUrl({ ...venue, lng: 1e-7 }, 'ios')).toContain('53.480000,0.000000');
});
