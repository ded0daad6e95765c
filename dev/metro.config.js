const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

const config = getSentryExpoConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
