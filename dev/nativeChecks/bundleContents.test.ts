import { findBundleContentErrors } from './bundleContents';

const LOGIN_VALUES = ['editor@example.com'];

test.each(['dev/preview.tsx', 'test/builders.ts', 'e2e/fixtures.ts'])('reports %s', modulePath => {
  const bundle = { code: '', modulePaths: ['index.js', modulePath] };

  expect(findBundleContentErrors(bundle, LOGIN_VALUES)).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

test('accepts the dev directory of a library', () => {
  const bundle = { code: '', modulePaths: ['index.js', 'node_modules/library/dev/index.js'] };

  expect(findBundleContentErrors(bundle, LOGIN_VALUES)).toEqual([]);
});

test('reports a test login that was copied into app code', () => {
  const bundle = { code: 'const email = "editor@example.com";', modulePaths: ['index.js'] };

  expect(findBundleContentErrors(bundle, LOGIN_VALUES)).toEqual([
    expect.stringContaining('editor@example.com'),
  ]);
});

test('reports module paths that are not relative to the project root', () => {
  const bundle = { code: '', modulePaths: ['../project/index.js', '../project/dev/preview.tsx'] };

  expect(findBundleContentErrors(bundle, LOGIN_VALUES)).toEqual([
    'The source map does not list index.js.',
  ]);
});
