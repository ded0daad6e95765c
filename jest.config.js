/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGE_PATTERNS = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase/',
  '@plussub/srt-vtt-parser',
  '@sentry',
  '@shopify/flash-list',
  'mediabunny',
  'moti',
  'nativewind',
  'pretendard',
  'react-error-boundary',
  'standard-navigation',
  'mdast-',
  'micromark',
  'unist-',
  'character-entities',
  'decode-named-character-reference',
  'devlop',
  'get-east-asian-width',
];

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/unit/emptyModule.js',
    // Metro bundles this source. In the CommonJS build, Babel finds no gesture callback to workletize.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^~/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/out/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PATTERNS.join('|')})`],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/tests/unit/setUpNativeModules.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/{platform,stores,navigation}/**/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNativeProject('ios'),
    createNativeProject('android'),
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(platform|stores|navigation|tests)/'],
    },
    { ...nodeConfig, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    {
      ...nodeConfig,
      displayName: 'integration',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpIntegration.ts'],
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
    },
  ],
};
