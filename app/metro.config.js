const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The hoisted packages and the rules workspace live at the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
});
