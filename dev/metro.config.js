const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `dev` is its own project root; without this, Metro ignores edits under `src`.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
