const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

// A layer may import only the layers after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib', 'domain'];
const TOOLING = ['dev', 'tests', 'benchmarks'];

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), 'functions', ...TOOLING],
  })),
  { target: 'functions', from: [...APP_LAYERS.slice(0, -1), 'constants', ...TOOLING] },
  { target: 'constants', from: [...APP_LAYERS, 'functions', 'locales', ...TOOLING] },
  { target: 'locales', from: [...APP_LAYERS, 'functions', 'constants', ...TOOLING] },
  { target: 'index.ts', from: TOOLING },
  { target: 'dev', from: ['tests', 'benchmarks'] },
];

const FIREBASE_PACKAGES = { regex: '^@?firebase(-admin|-functions)?(/|$)' };
const REACT_PACKAGES = { regex: '^(react|@react-|expo|@expo/)' };

function restrictPackages(...patterns) {
  const paths = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
    name,
    message: 'Import a subpath: Metro bundles every module that an index file exports.',
  }));
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      ...restrictPackages(),
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['app/**', 'components/**'], rules: restrictPackages(FIREBASE_PACKAGES) },
  { files: ['domain/**'], rules: restrictPackages(FIREBASE_PACKAGES, REACT_PACKAGES) },
]);
