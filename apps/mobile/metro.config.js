const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.resolve(__dirname, '../..');

// npm hoists the libraries to the repository's root.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(root, 'node_modules'), path.join(root, 'packages')],
});
