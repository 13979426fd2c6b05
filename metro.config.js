const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ID by which Sentry finds the source map of a build or an update.
module.exports = getSentryExpoConfig(__dirname);
