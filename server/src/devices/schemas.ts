import { z } from 'zod';
import { timeZoneSchema } from '../http/fieldSchemas.ts';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

export const deviceInputSchema = z
  .object({
    deviceToken: z
      .string({ error: 'deviceToken must be 32 to 400 printable ASCII characters without spaces' })
      .min(32)
      .max(400)
      .regex(/^[!-~]+$/)
      .describe('On iOS, the APNs token in hexadecimal. On Android, a random secret.'),
    platform: z.enum(DEVICE_PLATFORMS),
    timeZone: timeZoneSchema
      .optional()
      .describe('The zone of the times in push text. Defaults to the venue’s.'),
  })
  .refine(device => device.platform !== 'ios' || /^[0-9a-f]+$/i.test(device.deviceToken), {
    path: ['deviceToken'],
    error: 'deviceToken must be hexadecimal when platform is ios',
  })
  .meta({ id: 'DeviceInput' });

export type DeviceInput = z.infer<typeof deviceInputSchema>;
