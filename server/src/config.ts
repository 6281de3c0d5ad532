import { createPrivateKey } from 'node:crypto';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { timeZoneSchema } from './http/fieldSchemas.ts';

function isP256PrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const applePrivateKeySchema = z
  .string()
  .refine(isP256PrivateKey, 'expected the contents of a .p8 key file, with its line breaks');

const commaSeparatedListSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(z.string().trim().min(1, 'expected comma-separated values')));

const variablesSchema = z.object({
  DATABASE_URL: z.url({ error: 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TIME_ZONE: timeZoneSchema.default('UTC'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SESSION_TTL_DAYS: z.coerce.number().positive().default(90),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected smtp[s]://USER:PASSWORD@HOST:PORT' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema.optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: applePrivateKeySchema.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: applePrivateKeySchema.optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

export type Config = z.infer<typeof variablesSchema>;

/** Setting any of a group's `names` requires all of its `names` and `sharedNames`. */
const VARIABLE_GROUPS: { names: (keyof Config)[]; sharedNames: (keyof Config)[] }[] = [
  { names: ['SMTP_URL', 'MAIL_FROM'], sharedNames: [] },
  {
    names: ['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_PRIVATE_KEY'],
    sharedNames: ['APPLE_TEAM_ID', 'APPLE_BUNDLE_ID'],
  },
  { names: ['APNS_KEY_ID', 'APNS_PRIVATE_KEY'], sharedNames: ['APPLE_TEAM_ID', 'APPLE_BUNDLE_ID'] },
];

const configSchema = variablesSchema.superRefine((config, context) => {
  for (const { names, sharedNames } of VARIABLE_GROUPS) {
    const definedName = names.find(name => config[name] !== undefined);
    const missingNames = [...names, ...sharedNames].filter(name => config[name] === undefined);
    if (definedName && missingNames.length > 0) {
      const message = `also requires ${missingNames.join(', ')}`;
      context.addIssue({ code: 'custom', path: [definedName], message });
    }
  }
});

/** Parses `environment`, where an empty value is unset; the thrown error names each invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(omitBy(environment, value => value === ''));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
