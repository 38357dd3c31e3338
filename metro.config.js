const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The files in regions/built ship with the app.
config.resolver.assetExts.push('region');

module.exports = config;
