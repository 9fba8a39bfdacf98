const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { BUILD_VARIABLE_NAMES } = require('./scripts/build-variables');

const IGNORED_DIRECTORIES = ['.data', 'admin', 'dist', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key otherwise ignores the values that Babel inlines.
  cacheVersion: JSON.stringify(BUILD_VARIABLE_NAMES.map(name => process.env[name])),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
