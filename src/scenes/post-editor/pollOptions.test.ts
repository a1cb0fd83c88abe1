import {validateOptions} from './pollOptions';

test('a blank field is ignored when two options are filled', () => {
  expect(validateOptions(['Clay', ' ', 'Grass']).filter(Boolean)).toEqual([]);
});

test('too few options are reported at the first blank field', () => {
  expect(validateOptions(['Clay', ' ', ''])).toEqual([
    undefined,
    'A poll needs at least 2 options.',
    undefined,
  ]);
});

test('a repeated option is reported whatever its case and padding', () => {
  expect(validateOptions(['Clay', ' CLAY '])).toEqual([
    undefined,
    'Each option must be different.',
  ]);
});

test('an option has at most 60 characters', () => {
  expect(validateOptions(['🎾'.repeat(60), 'a'.repeat(61)])).toEqual([
    undefined,
    'Use at most 60 characters.',
  ]);
});
