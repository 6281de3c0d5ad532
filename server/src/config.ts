import { z } from 'zod';
import { timeZoneSchema } from './http/fieldSchemas.ts';

const configSchema = z.object({
  DATABASE_URL: z.url({ error: 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TIME_ZONE: timeZoneSchema.default('UTC'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SESSION_TTL_DAYS: z.coerce.number().positive().default(90),
  SMTP_URL: z.url().optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_CLIENT_IDS: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

export type Config = z.infer<typeof configSchema>;

/** Parses `environment`; the thrown error names each invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
