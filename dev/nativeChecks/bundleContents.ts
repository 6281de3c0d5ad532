const UNSHIPPED_MODULE_PATTERN = /^(dev|test|e2e)\//;

export interface ReleaseBundle {
  code: string;
  /** Relative to the project root. */
  modulePaths: string[];
}

export function findBundleContentErrors(bundle: ReleaseBundle, loginValues: string[]): string[] {
  // Without this, a change in the source map's path format would hide every unshipped module.
  if (!bundle.modulePaths.includes('index.js')) {
    return ['The source map does not list index.js.'];
  }
  return [
    ...bundle.modulePaths
      .filter(modulePath => UNSHIPPED_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `The bundle contains the module ${modulePath}.`),
    ...loginValues
      .filter(value => bundle.code.includes(value))
      .map(value => `The bundle contains the test login value "${value}".`),
  ];
}
