import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { ReleaseBundle } from './bundleContents';
import { getPackageBinary, runCommand, type NativePlatform } from './commands';

// react-native installs the compiler that matches its Hermes runtime.
const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Bundles index.js and compiles it to bytecode, as Gradle and Xcode do for a release. */
export function buildReleaseBundle(
  platform: NativePlatform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(
    getPackageBinary('expo'),
    [
      'export:embed',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
      '--dev=false',
      '--minify=false',
    ],
    // Metro caches in TMPDIR. A separate cache keeps inlined settings out of a real release.
    { TMPDIR: outputDirectory },
  );
  runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return {
    code: readFileSync(bundlePath, 'utf8'),
    modulePaths: sources.map(source => source.replace(/^\//, '')),
  };
}
