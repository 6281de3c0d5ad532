import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', 'e2e/**', '**/*.test.ts', '**/*.test.tsx'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'e2e', 'server', 'scripts'];

/** Forbids shipped code in `files` to import from `directories`, or to import `packages`. */
function restrictImports(files, directories, packages = []) {
  const directoryPattern = [...UNSHIPPED_DIRECTORIES, ...directories].join('|');
  const patterns = [
    { regex: `^(\\.\\.?/)+(${directoryPattern})/`, message: 'See docs/architecture.md.' },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: packages }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer'],
    },
  };
}

export default defineConfig(
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      '.expo/',
      'test-results/',
      '**/*.generated.ts',
    ],
  },
  eslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    files: ['*.config.js', '.prettierrc.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: false, process: false } },
  },
  { files: ['**/*.ts', '**/*.tsx'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Redux declares `getState` and its listener API as methods, although none uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['index.js', 'services/native/**'], ['screens', 'store']),
  restrictImports(['App.tsx', 'screens/**', 'navigation/**'], ['services/native']),
  restrictImports(['components/**', 'hooks/**', 'theme/**'], ['services/native', 'screens']),
  restrictImports(['store/**'], ['services/native', 'screens', 'components', 'hooks']),
  restrictImports(
    ['domain/**', 'formatters/**', 'services/api/**'],
    ['services/native', 'native', 'screens', 'components', 'hooks', 'store'],
    ['react', 'react-native', 'react-redux', '@reduxjs/toolkit'],
  ),
);
