import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../http/fieldSchemas.ts';
import { PERFORMANCE_STATUSES } from '../performances/schemas.ts';

export const MAX_SEAT_TEXT_LENGTH = 60;
export const MAX_BOOKING_NO_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;

const ticketPerformanceSchema = z
  .object({
    title: z.string(),
    startAt: instantSchema,
    endAt: instantSchema,
    status: z.enum(PERFORMANCE_STATUSES),
    venueName: z.string(),
    artworkUrl: z.string().nullable(),
    isListed: z.boolean().describe('False once the performance is hidden or deleted.'),
  })
  .meta({ id: 'TicketPerformance', description: 'The performance as it was last published.' });

export const ticketSchema = z
  .object({
    id: idSchema,
    performanceId: idSchema,
    seatText: z.string(),
    bookingNo: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: instantSchema,
    performance: ticketPerformanceSchema,
  })
  .meta({ id: 'Ticket' });

export const ticketInputSchema = z
  .object({
    performanceId: idSchema,
    seatText: createTextSchema(MAX_SEAT_TEXT_LENGTH),
    bookingNo: createTextSchema(MAX_BOOKING_NO_LENGTH).nullable().default(null),
    note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
  })
  .meta({ id: 'TicketInput' });

export type Ticket = z.infer<typeof ticketSchema>;
export type TicketInput = z.infer<typeof ticketInputSchema>;
