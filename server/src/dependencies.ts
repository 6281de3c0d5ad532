import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { DatabaseConnection } from './database/connectDatabase.ts';
import type { IdentityProviders } from './identities/identityProviders.ts';
import type { Mailer } from './passwordResets/mailer.ts';
import type { PushSender } from './pushes/pushSender.ts';

/** External services. `main.ts` passes the real ones; `dev/` and tests pass fakes. */
export interface Providers {
  identityProviders: IdentityProviders;
  mailer: Mailer | null;
  pushSender: PushSender | null;
}

export interface Dependencies extends Providers {
  config: Config;
  database: DatabaseConnection;
  jobQueue: PgBoss;
  logger: Logger;
  getNow: () => Date;
}
