/** The environment variables that Babel inlines into the app. docs/phone-builds.md describes them. */
exports.BUILD_VARIABLE_NAMES = ['ULOFIX_API_URL', 'ULOFIX_MAPS_API_KEY', 'ULOFIX_SENTRY_DSN'];
