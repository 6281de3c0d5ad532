import { addDays, addMinutes, format, set } from 'date-fns';
import { kebabCase } from 'es-toolkit';
import type { Artist } from '../../services/api/types';

export const ARTWORK_URL_PREFIX = '/artwork/';

const ID_KINDS = [
  'artist',
  'venue',
  'album',
  'performance',
  'slot',
  'festival',
  'setlist',
  'news',
  'ticket',
  'generated',
] as const;
const NOON_HOUR = 12;

type IdKind = (typeof ID_KINDS)[number];

/** Returns a UUID that depends only on `kind` and `index`. */
export function createSampleId(kind: IdKind, index: number): string {
  const prefix = String(ID_KINDS.indexOf(kind)).padStart(2, '0');
  return `5a3b1e${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns the local date `dayOffset` days from `now`, as `yyyy-MM-dd`. */
export function getRelativeDate(now: Date, dayOffset: number): string {
  return format(addDays(now, dayOffset), 'yyyy-MM-dd');
}

/** Returns the instant of local `time` (`HH:mm`, hours may exceed 23) `dayOffset` days from `now`. */
export function getRelativeInstant(now: Date, dayOffset: number, time: string): string {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  // Counting from noon preserves the length of a set that spans a daylight saving transition.
  const noon = set(addDays(now, dayOffset), {
    hours: NOON_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  return addMinutes(noon, (hours - NOON_HOUR) * 60 + minutes).toISOString();
}

export function buildCatalogFields(
  kind: IdKind,
  index: number,
  now: Date,
  isDraft = false,
): Pick<Artist, 'id' | 'published' | 'updatedAt'> {
  return {
    id: createSampleId(kind, index),
    published: !isDraft,
    updatedAt: getRelativeInstant(now, -1, '12:00'),
  };
}

export function getArtworkUrl(
  series: 'cover' | 'stage',
  imageNumber: number | null,
): string | null {
  return imageNumber === null
    ? null
    : `${ARTWORK_URL_PREFIX}${series}-${String(imageNumber).padStart(2, '0')}.webp`;
}

export function buildExampleUrl(serviceName: string, ...pathSegments: string[]): string {
  const path = pathSegments.map(segment => encodeURIComponent(kebabCase(segment))).join('/');
  return `https://${kebabCase(serviceName.toLowerCase())}.example.com/${path}`;
}

/** Returns the first of `entities` whose name or title is `name`; throws if there is none. */
export function getByName<Entity extends { name: string } | { title: string }>(
  entities: Entity[],
  name: string,
): Entity {
  const match = entities.find(entity => getEntityName(entity) === name);
  if (!match) {
    throw new Error(`The sample catalog has no entity with name "${name}"`);
  }
  return match;
}

export function getEntityName(entity: { name: string } | { title: string }): string {
  return 'name' in entity ? entity.name : entity.title;
}
