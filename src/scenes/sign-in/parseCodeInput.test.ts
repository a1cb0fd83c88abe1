import {parseCodeInput} from './parseCodeInput';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['a letter', '12a', '12', '12'],
  ['a seventh digit', '1234567', '123456', '123456'],
  ['a pasted code with a separator', '123 456', '', '123456'],
  [
    'a pasted sentence',
    'Your code is 123456. It lasts 10 minutes.',
    '',
    '123456',
  ],
  ['a code pasted after typed digits', '12987654', '12', '987654'],
])('handles %s', (_name, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
