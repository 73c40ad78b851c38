const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const SHIPPED_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];

/** Directories of `src`, lowest first. Each may import only from those before it. */
const LAYERS = ['matter', 'mesh', 'services', 'format', 'stores', 'hooks', 'components', 'screens'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const shippedCodeZone = {
  target: ['./index.ts', './App.tsx', './src', './modules'],
  from: ['./dev', './tests'],
};

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // tsc does not check tests, so ESLint reports their undefined identifiers.
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // RLOC16, router ID, link quality and battery level can all be 0.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        { allowNumber: false, allowNullableBoolean: true, allowNullableString: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, shippedCodeZone] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/matter/**', 'src/mesh/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'matter and mesh are pure.' }] },
      ],
    },
  },
]);
