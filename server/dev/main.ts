import cors from 'cors';
import express from 'express';
import { parseConfig } from '../src/config.ts';
import { createApp } from '../src/createApp.ts';
import { createDependencies } from '../src/createDependencies.ts';
import { runCommand } from '../src/runCommand.ts';
import { startServer } from '../src/startServer.ts';
import { DEV_DATABASE_URL, prepareDatabase } from './databases.ts';

await runCommand(async () => {
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await prepareDatabase(config.DATABASE_URL);
  const dependencies = await createDependencies(config, {
    identityProviders: {},
    mailer: null,
    pushSender: null,
  });

  const app = express();
  // The preview is served from another loopback port.
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 }));
  app.use(createApp(dependencies));
  await startServer(app, dependencies);
});
