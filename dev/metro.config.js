const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo has no entry-file option, so dev/ is a project root that imports from its parent.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
