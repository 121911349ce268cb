const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // npm hoists the dependencies to the workspace root.
  watchFolders: ['../node_modules', '../core'].map((directory) =>
    path.resolve(__dirname, directory)
  ),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
