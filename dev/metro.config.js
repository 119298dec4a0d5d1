const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const release = require('../metro.config');

const config = getDefaultConfig(__dirname);

// Without this, edits outside dev/ are silently ignored.
config.watchFolders = [dirname(__dirname)];
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
