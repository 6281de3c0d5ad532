import { parseConfig } from './config.ts';
import { createApp } from './createApp.ts';
import { createDependencies } from './createDependencies.ts';
import { createIdentityProviders } from './identities/identityProviders.ts';
import { createMailer } from './passwordResets/mailer.ts';
import { createPushSender } from './pushes/apnsSender.ts';
import { runCommand } from './runCommand.ts';
import { startServer } from './startServer.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const dependencies = await createDependencies(config, {
    identityProviders: createIdentityProviders(config),
    mailer: createMailer(config),
    pushSender: createPushSender(config),
  });
  await startServer(createApp(dependencies), dependencies);
});
