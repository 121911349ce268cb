const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../app/metro.config.js');

// A debug build requests /index.bundle, which Metro resolves against projectRoot.
module.exports = mergeConfig(appConfig, {
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, appConfig.projectRoot],
});
