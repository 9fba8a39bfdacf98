const { findReleaseConfigErrors } = require('./check-release-config');

const environment = { ULOFIX_API_URL: 'https://api.example.com', ULOFIX_MAPS_API_KEY: 'key' };

test('accepts an HTTPS address and a Maps key', () => {
  expect(findReleaseConfigErrors(environment)).toEqual([]);
});

test.each([
  ['ULOFIX_API_URL', undefined],
  ['ULOFIX_API_URL', 'http://api.example.com'],
  ['ULOFIX_API_URL', 'https://'],
  ['ULOFIX_MAPS_API_KEY', undefined],
])('rejects %s set to %j', (name, value) => {
  expect(findReleaseConfigErrors({ ...environment, [name]: value })).toEqual([
    expect.stringContaining(name),
  ]);
});
