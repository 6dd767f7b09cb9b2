const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

// Without these, Metro does not see changes outside dev/ and serves stale code.
config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
