const { findBundleErrors, MAX_BUNDLE_BYTES } = require('./check-bundles');

function buildBundle(overrides) {
  return {
    content: Buffer.from('app'),
    sourcePaths: ['index.js', 'node_modules/library/dev/index.js'],
    ...overrides,
  };
}

test('accepts a bundle of app and library code', () => {
  expect(findBundleErrors(buildBundle())).toEqual([]);
});

test('rejects a module from the dev directory', () => {
  const bundle = buildBundle({ sourcePaths: ['dev/platform/index.js'] });

  expect(findBundleErrors(bundle)).toEqual(['bundle includes dev/platform/index.js']);
});

test('rejects a test login', () => {
  const bundle = buildBundle({ content: Buffer.from('signIn("someone@ulofix.test")') });

  expect(findBundleErrors(bundle)).toEqual([expect.stringContaining('test login')]);
});

test('rejects a bundle above the size limit', () => {
  const bundle = buildBundle({ content: Buffer.alloc(MAX_BUNDLE_BYTES + 1) });

  expect(findBundleErrors(bundle)).toEqual([expect.stringContaining('7000001 bytes')]);
});
