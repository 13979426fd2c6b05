const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

// The browser's barcode decoder.
config.resolver.assetExts.push('wasm');

// Modules load in the same order as in a release.
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
