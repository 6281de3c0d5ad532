import { findWidgetExtensionErrors } from './widgetExtension';
import { readProjectObjects } from './xcodeProject';

/** Returns the errors of the real project after `editProject` has changed it in memory. */
function findErrorsAfterEdit(editProject) {
  const objects = readProjectObjects();
  const findTarget = name =>
    Object.values(objects.PBXNativeTarget).find(target => target.name === name);
  const settings = Object.values(objects.XCBuildConfiguration).findLast(
    configuration => configuration.buildSettings?.PRODUCT_NAME === 'SidestageWidgets',
  ).buildSettings;
  editProject({
    app: findTarget('Sidestage'),
    extension: findTarget('SidestageWidgets'),
    settings,
  });
  return findWidgetExtensionErrors(objects);
}

test('accepts the project', () => {
  expect(findWidgetExtensionErrors(readProjectObjects())).toEqual([]);
});

test.each([
  ['target', ({ extension }) => delete extension.name, /Expected the targets/],
  ['dependency', ({ app }) => app.dependencies.pop(), /be a dependency/],
  ['embed phase', ({ app }) => app.buildPhases.splice(0), /be embedded/],
  ['entitlement', ({ settings }) => delete settings.CODE_SIGN_ENTITLEMENTS, /App Group/],
  ['Info.plist', ({ settings }) => delete settings.INFOPLIST_FILE, /WidgetKit/],
  ['bundle identifier', ({ settings }) => delete settings.PRODUCT_BUNDLE_IDENTIFIER, /identifier/],
])('reports a missing %s', (_description, editProject, expectedError) => {
  expect(findErrorsAfterEdit(editProject)).toEqual([expect.stringMatching(expectedError)]);
});
