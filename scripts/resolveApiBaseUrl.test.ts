import {resolveApiBaseUrl} from './resolveApiBaseUrl';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['HTTPS://API.example.com:443/', 'https://api.example.com'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('a release build normalizes %s', (API_BASE_URL, expectedUrl) => {
  expect(resolveApiBaseUrl({NODE_ENV: 'production', API_BASE_URL})).toBe(
    expectedUrl,
  );
});

test.each([
  undefined,
  'api.example.com',
  'http://api.example.com',
  'https://user:password@api.example.com',
  'https://api.example.com?version=1',
])('a release build rejects API_BASE_URL=%s', API_BASE_URL => {
  expect(() =>
    resolveApiBaseUrl({NODE_ENV: 'production', API_BASE_URL}),
  ).toThrow('needs API_BASE_URL');
});

test('a debug build ignores API_BASE_URL', () => {
  expect(
    resolveApiBaseUrl({
      NODE_ENV: 'development',
      API_BASE_URL: 'https://api.example.com',
      DEV_API_URL: 'http://127.0.0.1:8100',
    }),
  ).toBe('http://127.0.0.1:8100');
});
