const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', '**/__tests__/**', 'dev/testing/**', 'jest.setup.js'];

// The directories of src/, lowest first. Each imports only from those before it.
const LAYERS = [
  'constants',
  'locales',
  'utils',
  'device',
  'state',
  'services',
  'hooks',
  'features',
  'components',
  'screens',
  'navigation',
  'store',
];

function restrictLayerImports(layer, index) {
  const forbiddenDirectories = [...LAYERS.slice(index + 1), 'dev'];
  const pattern = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
    message: `src/${layer} imports only from the layers before it in eslint.config.js.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'screenshots/',
    'test-results/',
    'android/',
    'ios/',
    '**/dist/',
    '**/.expo/',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      // These rules parse every imported package, which takes minutes, and the bundler checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/*'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[./]+/dev/', message: 'Production code must not import dev/.' }] },
      ],
    },
  },
  ...LAYERS.map(restrictLayerImports),
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
]);
