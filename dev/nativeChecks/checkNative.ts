import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_LOGINS } from '../testLogins';
import { findAndroidResourceErrors } from './androidResources';
import { findAutolinkingErrors } from './autolinking';
import { findBundleContentErrors } from './bundleContents';
import { findCodegenErrors } from './codegen';
import { PLATFORMS } from './commands';
import { buildReleaseBundle } from './releaseBundle';
import { findSyntaxErrors } from './syntax';
import { findWidgetExtensionErrors } from './widgetExtension';
import { findXcodeProjectErrors, readProjectObjects } from './xcodeProject';

function reportResult(checkName: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) {
    console.log(`  ${error}`);
    process.exitCode = 1;
  }
}

function main(): void {
  const loginValues = Object.values(TEST_LOGINS).flatMap(login => [login.email, login.password]);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sidestage-native-'));
  try {
    reportResult('native source syntax', findSyntaxErrors());
    reportResult('Android resources', findAndroidResourceErrors());
    const projectObjects = readProjectObjects();
    reportResult('Xcode project', findXcodeProjectErrors(projectObjects));
    reportResult('widget extension', findWidgetExtensionErrors(projectObjects));
    reportResult('codegen', findCodegenErrors(outputDirectory));
    for (const platform of PLATFORMS) {
      reportResult(`${platform} autolinking`, findAutolinkingErrors(platform));
      const bundle = buildReleaseBundle(platform, outputDirectory);
      reportResult(`${platform} release bundle`, findBundleContentErrors(bundle, loginValues));
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

main();
