import {createArticle, createVideo} from 'test/factories/articles';
import {createDigest} from 'test/factories/digests';
import {createFinishedMatch} from 'test/factories/matches';
import {formatPeriod, formatSummary} from './labels';

// Wednesday evening in Melbourne.
const NOW = Date.parse('2027-01-27T21:00:00+11:00');

test.each([
  ['2027-01-27T09:00:00+11:00', 'this morning'],
  ['2027-01-27T01:00:00+11:00', 'last night'],
  ['2027-01-26T18:00:00+11:00', 'last night'],
  ['2027-01-26T17:59:00+11:00', 'yesterday'],
  ['2027-01-25T01:00:00+11:00', 'Monday'],
  ['2027-01-20T21:00:00+11:00', 'last week'],
])('a period from %s is "%s"', (since, expected) => {
  expect(formatPeriod(since, NOW, 'Australia/Melbourne')).toBe(expected);
});

const results = [createFinishedMatch()];
const articles = [createArticle(), createArticle()];
const videos = [createVideo()];

test.each([
  ['1 result and 2 stories since Monday', {results, articles, videos}],
  ['2 stories and 1 video since Monday', {articles, videos}],
  ['2 stories since Monday', {articles}],
  ['All quiet since Monday', {}],
])('formats the summary "%s"', (expected, fields) => {
  expect(formatSummary(createDigest(fields), 'Monday')).toBe(expected);
});
