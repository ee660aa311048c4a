const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores'],
  ['sync'],
  ['storage', 'api'],
  ['domain'],
  ['utils', 'constants'],
  ['types'],
];
const TOOLING_DIRECTORIES = ['dev', 'scripts', 'benchmarks', 'e2e', '__tests__'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index).flat(), 'adapters'],
  message: 'Imports run one way, and only an entry point imports adapters/.',
}));
const toolingZone = {
  target: [...LAYERS.flat(), 'adapters', 'locales', 'index.tsx', 'AppRoot.tsx'],
  from: TOOLING_DIRECTORIES,
  message: 'Product code must work with the tooling deleted.',
};

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '.cache/', 'types/apiSchema.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{domain,utils,constants}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    // Playwright's fixtures call a `use` that is not React's, and must destructure their argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
