import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../package.json';
import { getPackageBinary, runCommand, type NativePlatform } from './commands';

const reactNativeConfigSchema = z.object({
  project: z.record(z.string(), z.unknown()),
  dependencies: z.record(z.string(), z.unknown()),
});
const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function runAutolinking(command: string, platform: string): unknown {
  const executable = getPackageBinary('expo-modules-autolinking');
  return JSON.parse(runCommand(executable, [command, '--json', '--platform', platform]));
}

/** Runs the commands that Gradle and CocoaPods use to find native packages. */
function listLinkedPackages(platform: NativePlatform): string[] {
  const config = reactNativeConfigSchema.parse(runAutolinking('react-native-config', platform));
  const { modules } = expoModulesSchema.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return [...Object.keys(config.dependencies), ...modules.map(({ packageName }) => packageName)];
}

export function findAutolinkingErrors(platform: NativePlatform): string[] {
  const { project } = reactNativeConfigSchema.parse(
    JSON.parse(runCommand(getPackageBinary('react-native'), ['config', '--platform', platform])),
  );
  if (!project[platform]) {
    return [`react-native config found no ${platform} project.`];
  }

  const linkedPackages = listLinkedPackages(platform);
  return Object.keys(dependencies)
    .filter(packageName => existsSync(path.join('node_modules', packageName, platform)))
    .filter(packageName => !linkedPackages.includes(packageName))
    .map(packageName => `${packageName} has ${platform} code but is not autolinked.`);
}
