const path = require('node:path');

// Tests assert on formatted times.
process.env.TZ = 'Asia/Jakarta';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@rn-primitives',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@?firebase/',
  'p-map',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/|functions/|dev/functions/)?dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createNodeProject(displayName, testMatch, setupFiles = []) {
  return {
    ...sharedConfig,
    displayName,
    testMatch: [...testMatch.map((pattern) => `<rootDir>/${pattern}`), '!**/*.native.test.ts'],
    setupFilesAfterEnv: setupFiles.map((file) => `<rootDir>/tests/support/${file}`),
    transform: {
      '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
    },
    transformIgnorePatterns: ['/node_modules/(?!p-map)'],
  };
}

function createNativeProject(platform) {
  const firestoreDirectory = path.dirname(require.resolve('@firebase/firestore/package.json'));

  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{screens,acceptance}/**/*.test.tsx', '**/*.native.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-native-modules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // The React Native build of Firestore drops connections under Jest.
      '^@firebase/firestore$': path.join(firestoreDirectory, 'dist/index.node.cjs.js'),
      // The Admin SDK, which fixtures use, needs the Node builds of these.
      '^jose$': require.resolve('jose'),
      '^uuid$': require.resolve('uuid'),
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', ['{constants,dev,domain,functions,lib,locales}/**/*.test.ts']),
    createNodeProject('rules', ['tests/rules/**/*.test.ts'], ['setup-retries.ts']),
    createNodeProject(
      'commands',
      ['tests/functions/{commands,jobs}/**/*.test.ts'],
      ['setup-isolated-project.ts'],
    ),
    createNodeProject(
      'endpoints',
      ['tests/functions/endpoints/**/*.test.ts'],
      ['setup-shared-project.ts'],
    ),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
