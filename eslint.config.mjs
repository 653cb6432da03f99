import antfu from '@antfu/eslint-config';
// Node 20 has no Object.groupBy, which @antfu/eslint-config calls.
import 'object.groupby/auto';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

const NON_PRODUCTION_CODE = ['@@/**', '**/dev/**', '**/tests/**'];
const APP_LAYER = ['@/app/**'];
const FEATURE_LAYER = [...APP_LAYER, '@/features/**'];
const UI_LAYER = [...FEATURE_LAYER, '@/components/**', '@/hooks/**', '@/stores/**'];
const SERVICE_LAYER = [...UI_LAYER, '@/lib/services/**'];
const REACT_PACKAGES = ['react', 'react-native', 'expo', 'expo-*'];

/**
 * Forbids `files` to import `forbiddenPatterns`. `relativePattern` is the shortest relative import
 * that could leave the layer, which would bypass the patterns written with the `@/` alias.
 */
function restrictImports(files, forbiddenPatterns, relativePattern = '../**') {
  const patterns = [
    { group: [...NON_PRODUCTION_CODE, ...forbiddenPatterns], message: 'See the import directions in docs/architecture.md.' },
    { group: ['@/lib/device/**'], message: 'Only an entry point imports a device adapter. Use useDependencies().' },
    { group: [relativePattern], message: 'Use the @/ alias.' },
    { regex: '^zod(?!/v3$)', message: 'Import zod/v3. The other entry points bundle every locale and exceed the size limit.' },
  ];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APIS_MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map(api => ({ ...api, message: 'Hermes does not implement it.' }));

export default antfu(
  {
    react: true,
    typescript: true,
    markdown: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
    ignores: ['src/lib/database/migrations', 'src/types/uniwind.d.ts'],
  },
  {
    rules: {
      'curly': ['error', 'all'],
      'max-params': ['error', 3],
      'no-nested-ternary': 'error',
      'unicorn/filename-case': ['error', { case: 'kebabCase' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'ts/consistent-type-definitions': ['error', 'type'] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-explicit-any': 'error',
      'ts/no-non-null-assertion': 'error',
    },
  },
  {
    // French punctuation takes no-break spaces.
    files: ['src/translations/**'],
    rules: { 'no-irregular-whitespace': 'off' },
  },
  {
    // Declaration merging needs interfaces.
    files: ['**/*.d.ts'],
    rules: { 'ts/consistent-type-definitions': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', {}],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'localStorage', 'window'],
    },
  },
  restrictImports(['src/app/**'], [], '../../**'),
  restrictImports(['src/features/*/*'], FEATURE_LAYER),
  restrictImports(['src/features/*/*/*'], FEATURE_LAYER, '../../**'),
  restrictImports(['src/{components,hooks,stores}/**'], FEATURE_LAYER),
  restrictImports(['src/lib/**'], SERVICE_LAYER),
  restrictImports(['src/lib/services/**'], [...UI_LAYER, ...REACT_PACKAGES]),
  restrictImports(['src/lib/{protocol,schemas,camera}/**'], [...SERVICE_LAYER, ...REACT_PACKAGES]),
  restrictImports(['src/types/**'], [...UI_LAYER, '@/lib/**']),
);
