import {feedApi} from 'data/api/feedApi';
import type {Article} from 'data/api/generated/client';
import {removeDuplicates} from 'utils/collections';
import {selectSavedArticles} from '../savedArticles/slice';
import type {RootState} from '../types';
import {selectCachedArticles} from './slice';

const {listFeedPages, getCluster, getDigest} = feedApi.endpoints;
const {selectCachedArgsForQuery} = feedApi.util;

/** The articles of every feed, cluster and digest response in memory. The result is not memoized. */
export function selectLoadedArticles(state: RootState): Article[] {
  const feedArticles = selectCachedArgsForQuery(state, 'listFeedPages')
    .flatMap(params => listFeedPages.select(params)(state).data?.pages ?? [])
    .flatMap(page => page.items);
  const clusterArticles = selectCachedArgsForQuery(state, 'getCluster').flatMap(
    params => getCluster.select(params)(state).data?.articles ?? [],
  );
  const digestArticles = selectCachedArgsForQuery(state, 'getDigest')
    .flatMap(params => getDigest.select(params)(state).data ?? [])
    .flatMap(digest => [...digest.articles, ...digest.videos]);
  return [...feedArticles, ...clusterArticles, ...digestArticles];
}

/** Returns the loaded, cached and saved articles that satisfy `predicate`, each in its newest copy. */
export function findLocalArticles(
  state: RootState,
  predicate: (article: Article) => boolean,
): Article[] {
  const articles = [
    ...selectLoadedArticles(state),
    ...selectCachedArticles(state),
    ...selectSavedArticles(state),
  ];
  return removeDuplicates(articles.filter(predicate), article => article.id);
}
