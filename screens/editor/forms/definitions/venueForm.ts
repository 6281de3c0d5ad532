import { z } from 'zod';
import {
  parseCoordinates,
  parseLatitude,
  parseLongitude,
  parseWholeNumber,
} from '../../../../domain/editor/parseNumbers';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import { NAME_INPUT_PROPS, NUMBER_INPUT_PROPS, type TextDescriptor } from '../fieldDescriptors';
import {
  allowBlank,
  baseFieldSchemas,
  createNumberSchema,
  createTextSchema,
} from '../fieldSchemas';
import type { FormDefinition } from '../formDefinition';

const LIMITS = INPUT_LIMITS.VenueInput;

function formatRange({ minimum, maximum }: { minimum: number; maximum: number }): string {
  return `from ${minimum} to ${maximum.toLocaleString()}`;
}

const schema = z.object({
  ...baseFieldSchemas,
  name: createTextSchema(LIMITS.name),
  addressText: createTextSchema(LIMITS.addressText),
  city: createTextSchema(LIMITS.city),
  lat: createNumberSchema(
    parseLatitude,
    LIMITS.lat,
    `Enter one number ${formatRange(LIMITS.lat)}, like 53.48`,
  ),
  lng: createNumberSchema(
    parseLongitude,
    LIMITS.lng,
    `Enter one number ${formatRange(LIMITS.lng)}, like -2.24`,
  ),
  capacity: allowBlank(
    createNumberSchema(
      parseWholeNumber,
      LIMITS.capacity,
      `Enter a whole number ${formatRange(LIMITS.capacity)}`,
    ),
  ),
  photoUrl: z.string().nullable(),
  timeZone: createTextSchema(LIMITS.timeZone),
});

export type VenueValues = z.input<typeof schema>;

/** A pair that is pasted into either field fills both. One being typed is still incomplete. */
function createCoordinateField(name: 'lat' | 'lng', label: string): TextDescriptor<VenueValues> {
  return {
    kind: 'text',
    name,
    label,
    inputProps: NUMBER_INPUT_PROPS,
    deriveValues(text, values) {
      const isTyped = text.slice(0, -1) === values[name];
      const coordinates = isTyped ? null : parseCoordinates(text);
      return coordinates ? { lat: String(coordinates.lat), lng: String(coordinates.lng) } : {};
    },
  };
}

const nameField: TextDescriptor<VenueValues> = {
  kind: 'text',
  name: 'name',
  label: 'Name',
  inputProps: NAME_INPUT_PROPS,
  duplicateType: 'venue',
};

const locationFields: TextDescriptor<VenueValues>[] = [
  { kind: 'text', name: 'addressText', label: 'Address', inputProps: NAME_INPUT_PROPS },
  { kind: 'text', name: 'city', label: 'City', inputProps: NAME_INPUT_PROPS },
  {
    ...createCoordinateField('lat', 'Latitude'),
    hint: 'Paste “53.48, -2.24” from a map to fill both.',
  },
  createCoordinateField('lng', 'Longitude'),
  {
    kind: 'text',
    name: 'timeZone',
    label: 'Time zone',
    hint: 'Like Europe/London. Show times are entered in it.',
    inputProps: NAME_INPUT_PROPS,
  },
];

/** What a picker asks for to create a venue in place. */
export const INLINE_VENUE_FIELDS = [nameField, ...locationFields];

export const venueForm: FormDefinition<'venue', VenueValues> = {
  entityType: 'venue',
  schema,
  items: [
    { kind: 'group', fields: [{ kind: 'image', name: 'photoUrl', label: 'Photo' }, nameField] },
    ...locationFields,
    { kind: 'text', name: 'capacity', label: 'Capacity', inputProps: { inputMode: 'numeric' } },
  ],
  createValues: ({ defaultTimeZone }) => ({
    published: false,
    name: '',
    addressText: '',
    city: '',
    lat: '',
    lng: '',
    capacity: '',
    photoUrl: null,
    timeZone: defaultTimeZone,
  }),
  loadValues: venue => ({
    ...venue,
    lat: String(venue.lat),
    lng: String(venue.lng),
    capacity: String(venue.capacity ?? ''),
  }),
};
