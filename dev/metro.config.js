const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '..');

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.venv|test[\\/]interop|test-results)[\\/]/,
];
// expo-sqlite runs as WebAssembly in the preview.
config.resolver.assetExts.push('wasm');
// Compression takes a third of the time of an export, and the preview is never downloaded.
config.transformer.minifierConfig.compress = false;

module.exports = config;
