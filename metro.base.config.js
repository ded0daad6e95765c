const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Returns the configuration that the production and dev entry points share. */
module.exports = function createBaseConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot);
  // With inlineRequires, a module is evaluated at its first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
