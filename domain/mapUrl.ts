import type { Venue } from '../services/api/types';

/** About 10 cm. A fixed count also keeps a value near zero out of exponent notation. */
const COORDINATE_DECIMAL_COUNT = 6;

/** Returns the URL that opens the map app of `operatingSystem` with a named pin on the venue. */
export function buildMapUrl(
  { name, lat, lng }: Pick<Venue, 'name' | 'lat' | 'lng'>,
  operatingSystem: string,
): string {
  const coordinates = [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join();
  // Parentheses delimit the label of a geo: URL, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return operatingSystem === 'android'
    ? `geo:0,0?q=${coordinates}(${label})`
    : `https://maps.apple.com/?ll=${coordinates}&q=${label}`;
}
