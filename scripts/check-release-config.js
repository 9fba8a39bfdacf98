// Gradle and Xcode run this script before they bundle a release build.

function findReleaseConfigErrors({ ULOFIX_API_URL: apiUrl = '', ULOFIX_MAPS_API_KEY: mapsApiKey }) {
  const errors = [];
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    errors.push(`ULOFIX_API_URL must be an https:// URL in a release build, got "${apiUrl}"`);
  }
  if (!mapsApiKey) {
    errors.push('ULOFIX_MAPS_API_KEY must be set in a release build');
  }
  return errors;
}

if (require.main === module) {
  for (const message of findReleaseConfigErrors(process.env)) {
    // Xcode lists lines with this prefix as build errors.
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
}

module.exports = { findReleaseConfigErrors };
