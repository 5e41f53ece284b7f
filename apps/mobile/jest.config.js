module.exports = {
  preset: 'react-native',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  // With an empty transform cache, the first render of a suite can take a minute.
  testTimeout: 120000,
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  setupFilesAfterEnv: ['./test/failOnConsole.js'],
  transform: { '\\.ttf$': 'react-native/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|gifted-charts-core)',
  ],
};
