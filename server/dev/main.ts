import cors from 'cors';
import express from 'express';
import { parseConfig } from '../src/config.ts';
import { createApp } from '../src/createApp.ts';
import { createDependencies } from '../src/createDependencies.ts';
import { runCommand } from '../src/runCommand.ts';
import { startServer } from '../src/startServer.ts';
import { createDevRouter } from './createDevRouter.ts';
import { DEV_DATABASE_URL, prepareDatabase } from './databases.ts';
import { createFakeIdentityIssuer } from './fakeIdentityIssuer.ts';
import { createFakeMailer } from './fakeMailer.ts';
import { createFakePushSender } from './fakePushSender.ts';

await runCommand(async () => {
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await prepareDatabase(config.DATABASE_URL);
  const identityIssuer = await createFakeIdentityIssuer(() => new Date());
  const mailer = createFakeMailer(console.log);
  const dependencies = await createDependencies(config, {
    identityProviders: identityIssuer.identityProviders,
    mailer,
    pushSender: createFakePushSender(),
  });

  const app = express();
  // The preview is served from another loopback port.
  app.use(
    cors({
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      exposedHeaders: 'Retry-After',
      maxAge: 600,
    }),
  );
  app.use(createDevRouter(identityIssuer, mailer));
  app.use(createApp(dependencies));
  await startServer(app, dependencies);
});
