// Babel replaces each process.env expression with its value at build time.
export const buildConfig = {
  apiUrl: process.env.ULOFIX_API_URL || 'http://127.0.0.1:4000',
  sentryDsn: process.env.ULOFIX_SENTRY_DSN,
};
