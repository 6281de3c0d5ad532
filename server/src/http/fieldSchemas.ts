import { z } from 'zod';
import { IMAGE_URL_PATTERN } from '../images/imageUrls.ts';

export const MAX_NAME_LENGTH = 300;
const MAX_URL_LENGTH = 2000;
const YEAR_MESSAGE = 'Enter a year from 1900 to 2199';

function isStorableText(text: string): boolean {
  // PostgreSQL refuses NUL in text and unpaired surrogates in jsonb.
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text) && URL.canParse(text);
}

function isImageUrl(text: string): boolean {
  return IMAGE_URL_PATTERN.test(text) || (isWebUrl(text) && /^https:/i.test(text));
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function hasSupportedYear(isoText: string): boolean {
  return /^(19|20|21)/.test(isoText);
}

/** Returns a schema for trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string({ error: 'Fill in this field' })
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters`, abort: true })
    .refine(isStorableText, 'Remove the unreadable character from this text');
}

export const idSchema = z.guid({ error: 'Choose one from the list' }).toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Fill in this field');

export const searchQuerySchema = createTextSchema(100).min(1, 'Type at least one character');

export const dateSchema = z.iso
  .date({ error: 'Enter a date', abort: true })
  .refine(hasSupportedYear, YEAR_MESSAGE);

/** Accepts any UTC offset and yields `toISOString()` form, so instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a date and time', abort: true })
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .overwrite(text => new Date(text).toISOString());

export const webUrlSchema = createTextSchema(MAX_URL_LENGTH).refine(
  isWebUrl,
  'Enter a web address, like https://example.com',
);

export const imageUrlSchema = createTextSchema(MAX_URL_LENGTH).refine(
  isImageUrl,
  'Upload an image, or enter an address that starts with https://',
);

export const timeZoneSchema = createTextSchema(100).refine(
  isTimeZone,
  'Enter a time zone, like Europe/London',
);

/** Output fields of every catalog entity. */
export const catalogFields = {
  id: idSchema,
  published: z.boolean(),
  updatedAt: instantSchema,
};

/** Input fields of every catalog entity. */
export const catalogInputFields = {
  published: z.boolean().default(false),
  creationId: idSchema
    .optional()
    .describe('A new random id for the entity. A repeated POST with it updates that entity.'),
  updatedAt: instantSchema
    .optional()
    .describe('The `updatedAt` that the editor loaded. An update with an older one returns 409.'),
};
