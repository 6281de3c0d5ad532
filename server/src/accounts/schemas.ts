import { z } from 'zod';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    displayName: z.string(),
    isEditor: z.boolean(),
    pushOptIn: z.boolean(),
    newsOptIn: z.boolean(),
    defaultLeadMin: z.literal([5, 10, 15, 30]),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;
