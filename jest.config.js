const SOURCE_PATTERN = '\\.m?[jt]sx?$';

const commonSettings = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@shopify/flash-list|standard-navigation|d3-|internmap))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...commonSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { [SOURCE_PATTERN]: ['babel-jest', { caller }] },
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testPathIgnorePatterns: [platform === 'ios' ? '.android.test' : '.ios.test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
  };
}

// A .test.ts file runs once in plain Node. A .test.tsx file runs on both phone presets, unless its
// name ends in .ios.test.tsx or .android.test.tsx.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonSettings,
      displayName: 'logic',
      transform: { [SOURCE_PATTERN]: 'babel-jest' },
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
