const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/client/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  // The source that Metro resolves. The worklets plugin cannot process the CommonJS build.
  '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
};

// These packages ship only ES modules or untranspiled source.
const TRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'sql-template-tag',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`];

function defineProject(displayName, directory, options) {
  const testMatch = [`<rootDir>/test/${directory}/**/*.test.{ts,tsx}`];
  return { displayName, testMatch, moduleNameMapper, transformIgnorePatterns, ...options };
}

function definePhoneProject(platform) {
  return defineProject(platform, 'screens', {
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/britishLocale.ts',
      '<rootDir>/test/screens/support/setup.ts',
    ],
  });
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    defineProject('unit', 'unit', {
      setupFilesAfterEnv: [
        '<rootDir>/test/support/britishLocale.ts',
        '<rootDir>/test/support/fastCheck.ts',
      ],
    }),
    defineProject('api', 'api', {
      globalSetup: '<rootDir>/test/api/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/api/support/globalTeardown.ts',
      setupFilesAfterEnv: ['<rootDir>/test/support/fastCheck.ts'],
    }),
    definePhoneProject('ios'),
    definePhoneProject('android'),
  ],
};
