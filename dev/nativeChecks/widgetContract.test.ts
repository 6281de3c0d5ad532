import { readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import { buildFestival, buildPerformance } from '../../test/builders';
import { buildPickedSlot, buildSnapshot } from '../../test/widgetSnapshots';
import { darkTheme, lightTheme } from '../../theme/themes';

const SWIFT_DIRECTORY = 'ios/SidestageWidgets';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/sidestage/widgets';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** Returns the first group of each match of `pattern` in the file at `filePath`. */
function listMatches(filePath, pattern) {
  return Array.from(readFileSync(filePath, 'utf8').matchAll(pattern), match => match[1]);
}

/** Returns a snapshot in which every optional field occurs. */
function buildFullSnapshot() {
  return buildSnapshot({
    shows: [buildPerformance()],
    festivals: [buildFestival()],
    pickedSlots: [buildPickedSlot()],
  });
}

/** Returns the snapshot's objects that the native type `typeName` decodes. */
function listSnapshotObjects(typeName) {
  const snapshot = buildFullSnapshot();
  const entries = Object.values(snapshot.entriesByKind).flat();
  const contents = entries.map(entry => entry.content);
  return {
    Snapshot: [snapshot],
    SnapshotEntry: entries,
    SnapshotContent: contents,
    SnapshotRow: contents.flatMap(content => content.rows),
  }[typeName];
}

/** Returns the field names that TypeScript writes, with `?` after those that it can omit. */
function listWrittenFields(typeName) {
  const objects = listSnapshotObjects(typeName);
  return uniq(objects.flatMap(Object.keys))
    .map(name => (objects.every(object => name in object) ? name : `${name}?`))
    .sort();
}

function readTypeBody(filePath, typeName) {
  return listMatches(filePath, new RegExp(`^(?:struct|class) ${typeName}\\b(.*?)^}`, 'gms'))[0];
}

describe.each(['Snapshot', 'SnapshotEntry', 'SnapshotContent', 'SnapshotRow'])('%s', typeName => {
  test('Swift reads the fields that TypeScript writes', () => {
    const body = readTypeBody(`${SWIFT_DIRECTORY}/Snapshot.swift`, typeName);

    const fields = Array.from(
      body.matchAll(/(?:let|var) (\w+): .*?(\??)$/gm),
      ([, name, optionalMark]) => name + optionalMark,
    );

    expect(fields.sort()).toEqual(listWrittenFields(typeName));
  });

  test('Kotlin reads the fields that TypeScript writes', () => {
    const body = readTypeBody(`${KOTLIN_DIRECTORY}/Snapshot.kt`, typeName);

    const fields = Array.from(body.matchAll(/json\.(\w+)\("(\w+)"\).*/g), ([, method, name]) =>
      method.startsWith('get') ? name : `${name}?`,
    );

    expect(fields.sort()).toEqual(listWrittenFields(typeName));
  });
});

test.each([
  [`${SWIFT_DIRECTORY}/Snapshot.swift`, /supportedVersion = (\d+)/g],
  [`${KOTLIN_DIRECTORY}/SnapshotStore.kt`, /SUPPORTED_VERSION = (\d+)/g],
])('%s accepts the version that TypeScript writes', (filePath, pattern) => {
  expect(listMatches(filePath, pattern).map(Number)).toEqual([buildFullSnapshot().version]);
});

test.each([
  [`${SWIFT_DIRECTORY}/SidestageWidgetBundle.swift`, /makeConfiguration\(kind: \.(\w+)\)/g],
  [`${KOTLIN_DIRECTORY}/WidgetKind.kt`, /[A-Z]+\("(\w+)"/g],
  ['android/app/src/main/AndroidManifest.xml', /@xml\/widget_(\w+)/g],
])('%s declares a widget for each kind in the snapshot', (filePath, pattern) => {
  expect(listMatches(filePath, pattern)).toEqual(Object.keys(buildFullSnapshot().entriesByKind));
});

test('the iOS widgets have the colors of both themes', () => {
  const swiftColors = listMatches(`${SWIFT_DIRECTORY}/WidgetTheme.swift`, /0x(\w{6})/g);

  expect(swiftColors.map(digits => `#${digits}`)).toEqual(
    [darkTheme, lightTheme].flatMap(({ colors, stageColors }) => [
      colors.background,
      colors.textPrimary,
      colors.textSecondary,
      colors.accent,
      ...stageColors,
    ]),
  );
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])('the Android widgets have the theme’s colors in %s', (directory, { colors, stageColors }) => {
  const filePath = `${RESOURCE_DIRECTORY}/${directory}/colors.xml`;

  const androidColors = listMatches(filePath, /name="(?:accent|widget_\w+)">(#\w+)/g);

  expect(androidColors.map(color => color.toLowerCase())).toEqual([
    colors.accent,
    colors.background,
    colors.surfaceRaised,
    colors.textPrimary,
    colors.textSecondary,
    ...stageColors,
  ]);
});
