import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../http/fieldSchemas.ts';

export const FEEDBACK_CATEGORIES = ['bug', 'dataError', 'idea'] as const;
export const MAX_FEEDBACK_LENGTH = 1000;
const MIN_FEEDBACK_LENGTH = 10;

export const feedbackSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable().describe('Null for a guest or a deleted account.'),
    email: z.string().nullable().describe('Null unless `contactOk` is true.'),
    category: z.enum(FEEDBACK_CATEGORIES),
    text: z.string(),
    contactOk: z.boolean(),
    appVersion: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Feedback' });

export const feedbackInputSchema = z
  .object({
    id: idSchema.optional().describe('Client-generated. A request that repeats it has no effect.'),
    category: z.enum(FEEDBACK_CATEGORIES, { error: 'Choose bug, data error or idea' }),
    text: createTextSchema(MAX_FEEDBACK_LENGTH).min(
      MIN_FEEDBACK_LENGTH,
      `Write at least ${MIN_FEEDBACK_LENGTH} characters`,
    ),
    contactOk: z.boolean(),
    appVersion: createTextSchema(60),
  })
  .meta({ id: 'FeedbackInput' });

export type Feedback = z.infer<typeof feedbackSchema>;
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
