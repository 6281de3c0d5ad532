const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.\s'’]\d{3})+)$/;
const DEGREES = /^([+-]?)\s?(\d{1,3}(?:[.,]\d+)?)\s?°?\s?([NSEW]?)$/;
const COORDINATE_SEPARATORS = [/;/, /,\s/, /,/, /\s(?=[+\-−\d])/];
const DURATION = /^(?:\d{1,2}:[0-5]\d|\d{1,4}):[0-5]\d$/;

/** Reads `1200`, `1,200`, `1.200` or `1 200`. Returns null for anything else. */
export function parseWholeNumber(text: string): number | null {
  return WHOLE_NUMBER.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
}

function parseDegrees(text: string, hemispheres: 'NS' | 'EW'): number | null {
  const normalizedText = text.trim().toUpperCase().replace(/[−–]/, '-');
  const [, sign, digits, hemisphere = ''] = DEGREES.exec(normalizedText) ?? [];
  if (!digits || !hemispheres.includes(hemisphere)) {
    return null;
  }
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return Number(digits.replace(',', '.')) * (isNegative ? -1 : 1);
}

/** Reads `53.48`, `53,48` or `53.48° N`. Returns null for anything else. */
export function parseLatitude(text: string): number | null {
  return parseDegrees(text, 'NS');
}

/** Reads `-2.24`, `-2,24` or `2.24° W`. Returns null for anything else. */
export function parseLongitude(text: string): number | null {
  return parseDegrees(text, 'EW');
}

/** Reads a pair as map apps copy it, such as `53.48, -2.24`. `53,48` is one number, so not a pair. */
export function parseCoordinates(text: string): { lat: number; lng: number } | null {
  if (parseLatitude(text) !== null || parseLongitude(text) !== null) {
    return null;
  }
  const pairText = text.replace(/[()]/g, '').trim();
  for (const separator of COORDINATE_SEPARATORS) {
    const [latText = '', lngText = '', ...extraParts] = pairText.split(separator);
    const lat = parseLatitude(latText);
    const lng = parseLongitude(lngText);
    if (lat !== null && lng !== null && extraParts.length === 0) {
      return { lat, lng };
    }
  }
  return null;
}

/** Reads `3:42` or `1:03:42` as seconds. Returns null for anything else. */
export function parseDuration(text: string): number | null {
  return DURATION.test(text)
    ? text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0)
    : null;
}
