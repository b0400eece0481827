const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@gorhom',
  '@d11',
  'react-redux',
  'immer',
  'uuid',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/../e2e/journeys'],
  moduleNameMapper: {'^#journey$': '<rootDir>/src/testing/journey.js'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/libraryMocks.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Generous, since a journey starts a server and compiles the app on a cold cache.
  testTimeout: 180_000,
};
