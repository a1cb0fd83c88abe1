import {createMatch, createTournament} from 'test/factories/matches';
import {buildScoreItems, type ScoreFilter} from './buildScoreItems';

const TOURNAMENTS = [
  createTournament({
    id: 'slam',
    matches: [
      createMatch({id: 'men'}),
      createMatch({
        id: 'women',
        eventType: 'womens_singles',
        topicIds: ['wta'],
      }),
      createMatch({id: 'mixed', eventType: 'mixed_doubles'}),
    ],
  }),
  createTournament({id: 'future', topicId: 'doha', tour: 'women'}),
  createTournament({
    id: 'challenger',
    category: 'challenger',
    matches: [createMatch({id: 'minor', playerA: 'Benjamin Bonzi'})],
  }),
];

function listKeys(filter: ScoreFilter, followedTopicIds: string[] = []) {
  return buildScoreItems(TOURNAMENTS, {
    filter,
    followedTopicIds,
    expansionOverrides: {},
  })
    .filter(item => item.type !== 'footer')
    .map(item => item.key);
}

test.each([
  ['all', ['slam', 'men', 'women', 'mixed', 'future', 'challenger']],
  ['men', ['slam', 'men', 'mixed', 'challenger']],
  ['women', ['slam', 'women', 'mixed', 'future']],
  ['following', []],
] as const)(
  'filter=%s lists its tournaments and matches',
  (filter, expected) => {
    expect(listKeys(filter)).toEqual(expected);
  },
);

test.each([
  ['benjamin-bonzi', ['challenger', 'minor']],
  ['wta', ['slam', 'women']],
  ['doha', ['future']],
])('filter=following matches topic %s', (topicId, expected) => {
  expect(listKeys('following', [topicId])).toEqual(expected);
});

test('a followed player expands a minor tournament', () => {
  expect(listKeys('all', ['benjamin-bonzi'])).toContain('minor');
});
