import type {Article} from 'data/api/generated/client';
import {sortNewestFirst} from 'utils/articles';
import {removeDuplicates} from 'utils/collections';

export interface SourceGroup {
  newestArticle: Article;
  articles: Article[];
}

export interface Coverage {
  leadArticle: Article;
  /** Groups and their articles are both newest first. */
  groups: SourceGroup[];
  articleCount: number;
  firstPublishedAt: string;
}

/** Returns null without articles. The lead follows the server's rule for a feed card. */
export function buildCoverage(
  articles: Article[],
  leadArticleId: string | null | undefined,
): Coverage | null {
  const sortedArticles = sortNewestFirst(articles);
  const leadArticle =
    sortedArticles.find(article => article.id === leadArticleId) ??
    sortedArticles.find(article => article.imageUrl !== null) ??
    sortedArticles[0];
  if (!leadArticle) {
    return null;
  }
  const groups = removeDuplicates(
    sortedArticles,
    article => article.sourceId,
  ).map(newestArticle => ({
    newestArticle,
    articles: sortedArticles.filter(
      article => article.sourceId === newestArticle.sourceId,
    ),
  }));
  return {
    leadArticle,
    groups,
    articleCount: articles.length,
    firstPublishedAt: (sortedArticles.at(-1) ?? leadArticle).publishedAt,
  };
}
