import { z } from 'zod';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';

export const timetablePickSchema = z
  .object({ lineupSlotId: idSchema, festivalId: idSchema, createdAt: instantSchema })
  .meta({ id: 'TimetablePick' });

export const pickParamsSchema = z.object({ lineupSlotId: idSchema });

export type TimetablePick = z.infer<typeof timetablePickSchema>;
