const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** A module may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/data', 'src/services'],
  ['src/storage', 'src/domain', 'src/dependencies', 'src/theme', 'src/utils'],
];

const UNSHAKEABLE_PACKAGES = [
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Import date-fns/<function>: Metro does not tree-shake.',
  },
  {
    name: '@expo/vector-icons',
    message: 'Import @expo/vector-icons/MaterialCommunityIcons: the root bundles every font.',
  },
];

function createImportRules(directories, layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    { group: ['**/dev/**', '@test/**'], message: 'Production code must not import from dev/ or test/.' },
    { group: ['**/adapters/**'], message: 'Only entry points import adapters.' },
    ...higherLayers.map((directory) => ({
      // The API's type aliases are the vocabulary of every layer.
      group: [`**/${directory.replace('src/', '')}/*`, '!@/data/types'],
      message: `${directories.join(', ')} must not import from ${directory}.`,
    })),
  ];
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: UNSHAKEABLE_PACKAGES, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'artifacts', 'android', 'ios', '**/dist', '**/.expo', 'src/data/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'crypto', 'localStorage'],
    },
  },
  LAYERS.map(createImportRules),
]);
