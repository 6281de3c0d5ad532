import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import type { NativeTarget, ProjectObjects } from 'xcode';
import { z } from 'zod';
import { indexSection, removeQuotes, SOURCE_ROOT } from './xcodeProject';

const APP_TARGET_NAME = 'Sidestage';
const EXTENSION_TARGET_NAME = 'SidestageWidgets';
const SNAPSHOT_FILE_SOURCE_PATH = 'ios/SidestageWidgets/SnapshotFile.swift';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The `dstSubfolderSpec` of an app's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

const entitlementsSchema = z.object({ [APP_GROUPS_KEY]: z.array(z.string()) });
const widgetInfoSchema = z.object({
  NSExtension: z.object({ NSExtensionPointIdentifier: z.literal('com.apple.widgetkit-extension') }),
});

/** Returns the value of the setting `name` in each configuration of `target`; empty where unset. */
function listSettingValues(objects: ProjectObjects, target: NativeTarget, name: string): string[] {
  const configurations = indexSection(objects.XCBuildConfiguration);
  const list = indexSection(objects.XCConfigurationList).get(target.buildConfigurationList);
  return (list?.buildConfigurations ?? [])
    .map(({ value }) => configurations.get(value)?.buildSettings[name])
    .map(value => (typeof value === 'string' ? removeQuotes(value) : ''));
}

/** `filePath` is relative to ios/. Returns null if it is empty. */
function readPropertyList(filePath: string): unknown {
  return filePath ? plist.parse(readFileSync(path.join(SOURCE_ROOT, filePath), 'utf8')) : null;
}

function hasSnapshotAppGroup(objects: ProjectObjects, target: NativeTarget): boolean {
  const source = readFileSync(SNAPSHOT_FILE_SOURCE_PATH, 'utf8');
  return listSettingValues(objects, target, 'CODE_SIGN_ENTITLEMENTS').every(filePath => {
    const entitlements = entitlementsSchema.safeParse(readPropertyList(filePath)).data;
    return entitlements?.[APP_GROUPS_KEY].some(appGroup => source.includes(`"${appGroup}"`));
  });
}

function isEmbedded(objects: ProjectObjects, app: NativeTarget, extension: NativeTarget): boolean {
  const buildFiles = indexSection(objects.PBXBuildFile);
  const copyPhases = indexSection(objects.PBXCopyFilesBuildPhase ?? {});
  return app.buildPhases
    .flatMap(({ value }) => copyPhases.get(value) ?? [])
    .filter(phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION)
    .flatMap(phase => phase.files)
    .some(({ value }) => buildFiles.get(value)?.fileRef === extension.productReference);
}

export function findWidgetExtensionErrors(objects: ProjectObjects): string[] {
  const targets = indexSection(objects.PBXNativeTarget);
  const app = [...targets.values()].find(({ name }) => name === APP_TARGET_NAME);
  const extension = [...targets.values()].find(({ name }) => name === EXTENSION_TARGET_NAME);
  if (!app || !extension) {
    return [`Expected the targets ${APP_TARGET_NAME} and ${EXTENSION_TARGET_NAME}.`];
  }

  const dependencies = indexSection(objects.PBXTargetDependency ?? {});
  const [appBundleId = ''] = listSettingValues(objects, app, 'PRODUCT_BUNDLE_IDENTIFIER');
  const bundleIds = listSettingValues(objects, extension, 'PRODUCT_BUNDLE_IDENTIFIER');
  const infoPaths = listSettingValues(objects, extension, 'INFOPLIST_FILE');
  const resultsByRequirement = {
    'be a WidgetKit extension':
      removeQuotes(extension.productType) === 'com.apple.product-type.app-extension' &&
      infoPaths.every(filePath => widgetInfoSchema.safeParse(readPropertyList(filePath)).success),
    'extend the bundle identifier of the app': bundleIds.every(bundleId =>
      bundleId.startsWith(`${appBundleId}.`),
    ),
    'be a dependency of the app': app.dependencies.some(
      ({ value }) => targets.get(dependencies.get(value)?.target ?? '') === extension,
    ),
    'be embedded in the app': isEmbedded(objects, app, extension),
    'share the App Group of SnapshotFile.swift with the app':
      hasSnapshotAppGroup(objects, app) && hasSnapshotAppGroup(objects, extension),
  };
  return Object.entries(resultsByRequirement)
    .filter(([, isMet]) => !isMet)
    .map(([requirement]) => `${EXTENSION_TARGET_NAME} must ${requirement}.`);
}
