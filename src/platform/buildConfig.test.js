import { resolveApiUrl } from './buildConfig';

test('defaults to the local dev server in a debug build', () => {
  expect(resolveApiUrl(undefined, { isRelease: false })).toBe('http://127.0.0.1:4000');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'rejects %j in a release build',
  configuredUrl => {
    expect(() => resolveApiUrl(configuredUrl, { isRelease: true })).toThrow('ULOFIX_API_URL');
  },
);

test('removes a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/', { isRelease: true })).toBe(
    'https://api.example.com',
  );
});
