// Runs the steps of a release build that need no Android or Apple SDK, and checks the bundles.

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 7_000_000;
const TEST_LOGIN_SUFFIX = '@ulofix.test';
const FORBIDDEN_DIRECTORIES = ['dev/', 'e2e/', 'src/testing/', 'node_modules/react-native-web/'];

// A bundle from this script is never shipped, so these values only have to be well formed.
const RELEASE_ENVIRONMENT = {
  ULOFIX_API_URL: 'https://api.ulofix.invalid',
  ULOFIX_MAPS_API_KEY: 'bundle-check',
  ULOFIX_SENTRY_DSN: 'https://key@sentry.invalid/1',
};

function runReactNative(args, { stdout = 'inherit' } = {}) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...RELEASE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: ['ignore', stdout, 'inherit'],
  });
}

function recreateOutputDirectory(name) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', name);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

// `pod install` leaves the same file. Without it, codegen also writes into node_modules.
function runCodegen(autolinkingJson) {
  const outputDirectory = recreateOutputDirectory('codegen');
  const autolinkingDirectory = recreateOutputDirectory('codegen/build/generated/autolinking');
  fs.writeFileSync(path.join(autolinkingDirectory, 'autolinking.json'), autolinkingJson);
  runReactNative(['codegen', `--outputPath=${outputDirectory}`], { stdout: 'pipe' });
}

function checkNativeLibraries() {
  const autolinkingJson = runReactNative(['config'], { stdout: 'pipe' });
  runCodegen(autolinkingJson);
  const { dependencies } = JSON.parse(autolinkingJson);
  console.log(`autolinking and codegen: ${Object.keys(dependencies).length} native libraries`);
  return Object.values(dependencies).flatMap(({ name, platforms }) =>
    PLATFORMS.filter(platform => !platforms[platform]).map(
      platform => `${platform}: ${name} is not autolinked`,
    ),
  );
}

function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runReactNative([
    'bundle',
    '--dev=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  return { content: fs.readFileSync(bundlePath), sourcePaths };
}

/** `content` is a Buffer, and `sourcePaths` are relative to the project directory. */
function findBundleErrors({ content, sourcePaths }) {
  const errors = sourcePaths
    .filter(sourcePath => FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)))
    .map(sourcePath => `bundle includes ${sourcePath}`);
  if (content.includes(TEST_LOGIN_SUFFIX)) {
    errors.push(`bundle includes a test login ending in ${TEST_LOGIN_SUFFIX}`);
  }
  if (content.length > MAX_BUNDLE_BYTES) {
    errors.push(`bundle has ${content.length} bytes, limit is ${MAX_BUNDLE_BYTES}`);
  }
  return errors;
}

function checkBundle(platform) {
  const bundle = buildBundle(platform, recreateOutputDirectory(platform));
  const megabytes = (bundle.content.length / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${bundle.sourcePaths.length} modules`);
  return findBundleErrors(bundle).map(message => `${platform}: ${message}`);
}

if (require.main === module) {
  for (const message of [...checkNativeLibraries(), ...PLATFORMS.flatMap(checkBundle)]) {
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
}

module.exports = { findBundleErrors, MAX_BUNDLE_BYTES };
