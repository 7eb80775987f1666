const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
