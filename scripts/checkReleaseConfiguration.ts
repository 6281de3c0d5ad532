// Gradle and Xcode run this before a release build, with the platform as the argument.
import { loadProjectEnv } from '@expo/env';
import { findReleaseConfigurationErrors } from './releaseConfiguration';

loadProjectEnv(process.cwd(), { mode: 'production' });

for (const message of findReleaseConfigurationErrors(process.argv[2], process.env)) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${message} See docs/phone-builds.md.`);
  process.exitCode = 1;
}
