const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const createBaseConfig = require('../metro.base.config');

const repositoryRoot = path.dirname(__dirname);

const config = createBaseConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
