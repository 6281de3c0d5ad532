import { parseConfig } from './config.ts';
import { createApp } from './createApp.ts';
import { createDependencies } from './createDependencies.ts';
import { runCommand } from './runCommand.ts';
import { startServer } from './startServer.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const dependencies = await createDependencies(config, {
    identityProviders: {},
    mailer: null,
    pushSender: null,
  });
  await startServer(createApp(dependencies), dependencies);
});
