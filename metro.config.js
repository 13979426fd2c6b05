const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ID by which Sentry finds the source map of a build or an update.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// With inline requires, a module is evaluated when one of its named imports is first read.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
