import {parseDeepLink} from './parseDeepLink';

test.each([
  ['changeover://article/a-1', {name: 'Article', params: {articleId: 'a-1'}}],
  ['changeover://match/m-1', {name: 'MatchDetail', params: {matchId: 'm-1'}}],
  ['changeover://post/p-1/', {name: 'PostDetail', params: {postId: 'p-1'}}],
  [
    'changeover://topic/t-1?from=widget',
    {name: 'TopicDetail', params: {topicId: 't-1'}},
  ],
])('%s resolves to its route', (url, expectedRoute) => {
  expect(parseDeepLink(url)).toEqual(expectedRoute);
});

test.each([
  'changeover://',
  'changeover://article/',
  'changeover://settings/1',
  'changeover://article/../me',
  'https://example.com/article/1',
])('%s resolves to no route', url => {
  expect(parseDeepLink(url)).toBeNull();
});
