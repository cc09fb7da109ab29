const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { version } = require('./package.json');
const { parserVersion } = require('./src/config/parserVersion.json');

const config = getDefaultConfig(__dirname);
// expo-sqlite is WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The web build inlines these two, and Metro's cache would keep their old values.
config.cacheVersion = `${version}/${parserVersion}`;

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
