import { z } from 'zod';
import type { EntitySummary } from '../../../domain/editor/types';
import { parseWebUrl } from '../../../domain/editor/webLinks';
import { limitLength } from '../../../domain/limitLength';

const WEB_URL_MESSAGE = 'Enter a web address, like https://example.com';

type TextLimits = Parameters<typeof limitLength>[1];

export const baseFieldSchemas = { published: z.boolean(), updatedAt: z.string().optional() };

/** Converts a chosen entity to its id. */
export const referenceSchema = z.custom<EntitySummary>().transform(summary => summary.id);

export function createRequiredReferenceSchema(
  message: string,
): z.ZodType<string, EntitySummary | null> {
  return referenceSchema.nullable().pipe(z.string(message));
}

export function createTextSchema(limits: TextLimits): z.ZodString {
  return limitLength(z.string().trim(), limits, 'Fill in this field');
}

export function createWebUrlSchema(limits: TextLimits): z.ZodType<string, string> {
  return createTextSchema(limits).transform(parseWebUrl).pipe(z.string(WEB_URL_MESSAGE));
}

export function createNumberSchema(
  parseNumber: (text: string) => number | null,
  { minimum, maximum }: { minimum: number; maximum: number },
  message: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseNumber)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

/** Converts blank text to null, and passes other text to `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  { maxItems }: { maxItems: number },
): z.ZodArray<Item> {
  return z.array(itemSchema).max(maxItems, `List at most ${maxItems}`);
}
