import {getDisplayHost, isWebUrl} from './urls';

test.each(['http://example.com', 'HTTPS://example.com/a?b#c'])(
  '%s is a web URL',
  url => {
    expect(isWebUrl(url)).toBe(true);
  },
);

test.each([
  '',
  'https://',
  'file:///data',
  'intent://example.com',
  'data:text/html,https://example.com',
])('%p is not a web URL', url => {
  expect(isWebUrl(url)).toBe(false);
});

test.each([
  'https://www.example.com/final',
  'https://bank.test@example.com/',
  'https://example.com/@author',
])('the display host of %s is example.com', url => {
  expect(getDisplayHost(url)).toBe('example.com');
});
