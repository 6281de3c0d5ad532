import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '../dev/databases.ts';
import { users } from '../src/accounts/tables.ts';
import { parseConfig } from '../src/config.ts';
import { createApp } from '../src/createApp.ts';
import { connectDatabase } from '../src/database/connectDatabase.ts';
import { createLogger } from '../src/logger.ts';
import { startJobQueue } from '../src/pushes/jobQueue.ts';
import { createSession } from '../src/sessions/queries.ts';

/** A Friday. The server's clock starts here in every test; assign `server.now` to move it. */
export const TEST_START_TIME = '2027-05-14T12:00:00.000Z';

async function deleteAllRows(database) {
  const { rows } = await database.$client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'catalog_version'`,
  );
  // One statement, so foreign keys are checked after every table is empty.
  const deletions = rows.map(({ tablename }, index) => `d${index} as (delete from ${tablename})`);
  await database.$client.query(`with ${deletions.join(', ')} delete from pgboss.job`);
}

/**
 * Gives the calling test file its own database, and each test an empty one with a new app.
 * `createProviders` returns the fakes for one test; `environment` overrides configuration.
 */
export function useTestServer({ createProviders = () => ({}), environment = {} } = {}) {
  const databaseName = generateDatabaseName();
  const config = parseConfig({ DATABASE_URL: getDatabaseUrl(databaseName), ...environment });
  const logger = createLogger('info', { write: line => server.logLines.push(line) });
  const database = connectDatabase(config.DATABASE_URL, logger);
  let jobQueue;
  let httpServer;

  const server = {
    database,
    now: new Date(TEST_START_TIME),
    logLines: [],
    dependencies: undefined,
    guest: undefined,
    editor: undefined,

    createClient: token => supertest.agent(httpServer).auth(token, { type: 'bearer' }),

    /** Inserts a user with `columns` and returns a client signed in as `client.userId`. */
    async createMember(columns = {}) {
      const [user] = await database
        .insert(users)
        .values({ displayName: 'Member', createdAt: server.now.toISOString(), ...columns })
        .returning();
      const token = await createSession(server.dependencies, user.id);
      return Object.assign(server.createClient(token), { userId: user.id, token });
    },
  };

  beforeAll(async () => {
    await createDatabase(databaseName, inject('templateName'));
    jobQueue = await startJobQueue(config.DATABASE_URL, logger);
  });

  beforeEach(async () => {
    await deleteAllRows(database);
    server.now = new Date(TEST_START_TIME);
    server.logLines = [];
    server.dependencies = {
      config,
      database,
      jobQueue,
      logger,
      getNow: () => server.now,
      identityProviders: {},
      mailer: null,
      pushSender: null,
      ...(await createProviders()),
    };
    httpServer = createApp(server.dependencies).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.guest = supertest.agent(httpServer);
    server.editor = await server.createMember({ isEditor: true });
  });

  afterEach(() => {
    httpServer.close();
  });

  afterAll(async () => {
    await jobQueue.stop({ graceful: false });
    await database.$client.end();
    await dropDatabase(databaseName);
  });

  return server;
}
