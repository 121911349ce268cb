module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|jsbarcode|standard-navigation))',
  ],
  fakeTimers: { enableGlobally: true },
  testTimeout: 180_000,
};
