const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Expo has no entry-file option, so dev/ is a project root that imports from its parent.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
