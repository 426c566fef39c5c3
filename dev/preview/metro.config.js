const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// src/ and node_modules/ are outside this project root.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
