import { existsSync } from 'node:fs';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { project as openProject, type ProjectObjects, type Section } from 'xcode';
import { listProjectFiles } from './commands';

export const SOURCE_ROOT = 'ios';
const PROJECT_PATH = 'ios/Sidestage.xcodeproj/project.pbxproj';
const PODS_DIRECTORY = 'ios/Pods/';
const TARGET_MEMBER_PATTERN = /^.+?\.(swift|mm?|storyboard|xcprivacy|xcassets)(?=$|\/)/;
const PATH_SETTINGS = ['CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE', 'SWIFT_OBJC_BRIDGING_HEADER'];

export function removeQuotes(text: string): string {
  return text.replace(/^"|"$/g, '');
}

export function indexSection<Value extends object>(section: Section<Value>): Map<string, Value> {
  return new Map(
    Object.entries(section).flatMap(([id, value]) =>
      typeof value === 'string' ? [] : [[id, value] as const],
    ),
  );
}

/** Returns each file reference's path by id, omitting build products and SDK files. */
function resolveFilePaths(objects: ProjectObjects): Map<string, string> {
  const elements = indexSection({ ...objects.PBXGroup, ...objects.PBXFileReference });
  const pathsById = new Map<string, string>();

  function visitElement(id: string, groupPath: string): void {
    const element = elements.get(id);
    if (!element) {
      throw new Error(`${PROJECT_PATH} has no group or file with the id ${id}.`);
    }
    const sourceTree = removeQuotes(element.sourceTree);
    if (sourceTree !== '<group>' && sourceTree !== 'SOURCE_ROOT') {
      return;
    }
    const basePath = sourceTree === '<group>' ? groupPath : SOURCE_ROOT;
    const elementPath = path.posix.join(basePath, removeQuotes(element.path ?? ''));
    if (element.children) {
      element.children.forEach(child => visitElement(child.value, elementPath));
    } else {
      pathsById.set(id, elementPath);
    }
  }

  indexSection(objects.PBXProject).forEach(({ mainGroup }) => visitElement(mainGroup, SOURCE_ROOT));
  return pathsById;
}

/** Returns the ids of the file references that any target compiles or copies. */
function listTargetMemberIds(objects: ProjectObjects): string[] {
  const buildFiles = indexSection(objects.PBXBuildFile);
  const buildPhases = indexSection({
    ...objects.PBXSourcesBuildPhase,
    ...objects.PBXResourcesBuildPhase,
  });
  return [...indexSection(objects.PBXNativeTarget).values()]
    .flatMap(target => target.buildPhases)
    .flatMap(({ value }) => buildPhases.get(value)?.files ?? [])
    .flatMap(({ value }) => buildFiles.get(value)?.fileRef ?? []);
}

function listBuildSettingPaths(objects: ProjectObjects): string[] {
  return [...indexSection(objects.XCBuildConfiguration).values()]
    .flatMap(({ buildSettings }) => PATH_SETTINGS.map(name => buildSettings[name]))
    .filter(value => typeof value === 'string')
    .map(value => path.posix.join(SOURCE_ROOT, removeQuotes(value)));
}

export function readProjectObjects(): ProjectObjects {
  return openProject(PROJECT_PATH).parseSync().hash.project.objects;
}

export function findXcodeProjectErrors(objects: ProjectObjects): string[] {
  const pathsById = resolveFilePaths(objects);

  const missingPaths = uniq([...pathsById.values(), ...listBuildSettingPaths(objects)]).filter(
    filePath => !filePath.startsWith(PODS_DIRECTORY) && !existsSync(filePath),
  );

  const memberPaths = new Set(listTargetMemberIds(objects).map(id => pathsById.get(id)));
  const expectedMemberPaths = listProjectFiles([SOURCE_ROOT]).flatMap(
    filePath => TARGET_MEMBER_PATTERN.exec(filePath)?.[0] ?? [],
  );
  const unassignedPaths = uniq(expectedMemberPaths).filter(filePath => !memberPaths.has(filePath));

  return [
    ...missingPaths.map(filePath => `${filePath} is in the Xcode project but does not exist.`),
    ...unassignedPaths.map(filePath => `${filePath} is in no Xcode target.`),
  ];
}
