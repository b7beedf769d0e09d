const transform = {
  '\\.(js|ts|tsx)$': [
    'babel-jest',
    { configFile: require.resolve('./test/support/babel.config.js') },
  ],
};
const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|@noble|@exodus|standard-navigation))',
];

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'rules',
      testMatch: [
        '<rootDir>/src/**/*.test.js',
        '<rootDir>/test/sources/*.test.js',
      ],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      testMatch: [
        '<rootDir>/test/{acceptance,screens,properties,device}/*.test.js',
      ],
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/journeys/*.test.js'],
      globalSetup: '<rootDir>/test/journeys/startPreview.mjs',
      globalTeardown: '<rootDir>/test/journeys/stopPreview.mjs',
      transform,
      transformIgnorePatterns,
    },
  ],
};
