import type {Article} from 'data/api/generated/client';
import {removeDuplicates} from './collections';

export function sortNewestFirst(articles: readonly Article[]): Article[] {
  return [...articles].sort(
    (first, second) =>
      Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  );
}

/** Keeps the first card for each article and each cluster. A cluster merge can repeat either. */
export function removeDuplicateCards(articles: readonly Article[]): Article[] {
  return removeDuplicates(
    removeDuplicates(articles, article => article.id),
    article => article.clusterId,
  );
}
