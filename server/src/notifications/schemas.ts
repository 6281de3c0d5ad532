import { z } from 'zod';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';

export const NOTIFICATION_KINDS = [
  'new_show',
  'time_changed',
  'cancelled',
  'status_changed',
  'lineup_changed',
  'release',
  'news',
] as const;
export const SUBJECT_TYPES = ['performance', 'festival', 'album', 'news'] as const;

export const memberNotificationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(NOTIFICATION_KINDS),
    title: z.string(),
    body: z.string().describe('Full sentences without clock times.'),
    subjectType: z.enum(SUBJECT_TYPES),
    subjectId: idSchema,
    imageUrl: z.string().nullable(),
    startAt: instantSchema
      .nullable()
      .describe('The start of the show, or of the one set that `body` is about.'),
    previousStartAt: instantSchema.nullable().describe('Null unless `startAt` changed.'),
    createdAt: instantSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'MemberNotification' });

export const notificationsReadInputSchema = z
  .object({
    maxCreatedAt: instantSchema.describe('The `createdAt` of the newest notification shown.'),
  })
  .meta({ id: 'NotificationsReadInput' });

export type MemberNotification = z.infer<typeof memberNotificationSchema>;
