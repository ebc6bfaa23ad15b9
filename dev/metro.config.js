const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');
const { version, extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// The app's source lies above this project root.
config.watchFolders = [path.dirname(__dirname)];

// The browser bundle holds a copy of the app config, which Metro's cache would otherwise keep after a change.
config.cacheVersion = JSON.stringify([version, extra]);

module.exports = config;
