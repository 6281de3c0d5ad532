import { z } from 'zod';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';

/** A push that has not reached its device after this many hours is dropped. */
export const PUSH_TTL_HOURS = 24;

export const pushMessageSchema = z
  .object({
    id: idSchema.describe('A push can arrive more than once. Deduplicate by `id`.'),
    title: z.string(),
    body: z.string(),
    url: z.string().describe('A `sidestage://` deep link.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'PushMessage' });

export type PushMessage = z.infer<typeof pushMessageSchema>;
