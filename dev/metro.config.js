const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: path.join(repository, 'global.css'),
  configPath: path.join(repository, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
});
