import {createArticle} from 'test/factories/articles';
import {buildCoverage} from './buildCoverage';

const articles = [
  createArticle({
    id: 'oldest',
    sourceId: 'net-cord',
    publishedAt: '2027-01-27T08:00:00Z',
  }),
  createArticle({
    id: 'middle',
    sourceId: 'tour-wire',
    publishedAt: '2027-01-27T09:00:00Z',
    imageUrl: 'https://example.com/photo.jpg',
  }),
  createArticle({id: 'newest', sourceId: 'net-cord'}),
];

test('groups by source, newest first', () => {
  const groups = buildCoverage(articles, null)!.groups;

  expect(groups.map(group => group.articles.map(({id}) => id))).toEqual([
    ['newest', 'oldest'],
    ['middle'],
  ]);
});

test('leads with the lead of the cluster', () => {
  expect(buildCoverage(articles, 'oldest')!.leadArticle.id).toBe('oldest');
});

test('leads with an article that has an image when the lead is blocked', () => {
  expect(buildCoverage(articles, 'blocked')!.leadArticle.id).toBe('middle');
});
