import { readFileSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit';
import { listProjectFiles } from './commands';

// Each pattern captures a resource's type and name.
const FILE_PATH_PATTERN = /\/res\/([a-z]+)[^/]*\/(\w+)\./g;
const DECLARATION_PATTERNS = [/<(color|string|style) name="([\w.]+)"/g, /@\+(id)\/(\w+)/g];
const REFERENCE_PATTERNS = [/@([a-z]+)\/([\w.]+)/g, /(?<![\w.])R\.([a-z]+)\.(\w+)/g];

const APPCOMPAT_RESOURCE_PREFIX = '/abc_';

/** Returns each match of `patterns` in `text` as `type/name`. */
function listResources(text: string, patterns: RegExp[]): string[] {
  return patterns.flatMap(pattern =>
    Array.from(text.matchAll(pattern), match => match.slice(1).join('/')),
  );
}

/** Expects a declaration for each of the app's resources that Kotlin or XML refers to. */
export function findAndroidResourceErrors(): string[] {
  const filePaths = listProjectFiles(['android/app/src']);
  const sourceText = filePaths
    .filter(filePath => /\.(kt|xml)$/.test(filePath))
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
  const declaredResources = [
    ...filePaths.flatMap(filePath => listResources(filePath, [FILE_PATH_PATTERN])),
    ...listResources(sourceText, DECLARATION_PATTERNS),
  ];
  return difference(uniq(listResources(sourceText, REFERENCE_PATTERNS)), declaredResources)
    .filter(resource => !resource.includes(APPCOMPAT_RESOURCE_PREFIX))
    .map(resource => `@${resource} is referenced but not declared.`);
}
