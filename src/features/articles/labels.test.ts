import {formatCoverage, formatDuration} from './labels';

test.each([
  [1, 1, null],
  [2, 1, '2 articles'],
  [5, 4, '4 sources'],
])(
  'articleCount=%i and sourceCount=%i give the badge %p',
  (articleCount, sourceCount, expected) => {
    expect(formatCoverage({articleCount, sourceCount})).toBe(expected);
  },
);

test.each([
  [5, '0:05'],
  [725, '12:05'],
  [3750, '1:02:30'],
  [90_000, '25:00:00'],
])('durationSec=%i is formatted as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
