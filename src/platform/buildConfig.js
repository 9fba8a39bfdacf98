// `adb reverse` forwards this address from an Android phone; the iOS simulator shares it.
const DEFAULT_API_URL = 'http://127.0.0.1:4000';

/** Returns the API address without a trailing slash. Throws if a release build's is not HTTPS. */
export function resolveApiUrl(configuredUrl, { isRelease }) {
  const apiUrl = configuredUrl || DEFAULT_API_URL;
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`ULOFIX_API_URL must start with https:// in a release build, got "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Babel replaces each `process.env` expression with its value when the bundle is built. */
export function readBuildConfig() {
  return {
    apiUrl: resolveApiUrl(process.env.ULOFIX_API_URL, {
      isRelease: process.env.NODE_ENV === 'production',
    }),
    hasMapsKey: Boolean(process.env.ULOFIX_MAPS_API_KEY),
    sentryDsn: process.env.ULOFIX_SENTRY_DSN,
  };
}
