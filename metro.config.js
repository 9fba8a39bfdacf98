const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { BUILD_VARIABLE_NAMES } = require('./scripts/build-variables');

const IGNORED_DIRECTORIES = ['.data', 'admin', 'dist', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

// victory-native imports the ES builds of Victory's packages. Metro ignores the `module` field,
// so their imports of each other would add a second, CommonJS copy to the bundle.
function resolveRequest(context, moduleName, platform) {
  const mainFields = moduleName.startsWith('victory-') ? ['module', 'main'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key otherwise ignores the values that Babel inlines.
  cacheVersion: JSON.stringify(BUILD_VARIABLE_NAMES.map(name => process.env[name])),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern), resolveRequest },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
