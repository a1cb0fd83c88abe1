import type {
  Article,
  ArticleDetail,
  Cluster,
  FeedPage,
  Source,
} from 'data/api/generated/client';

let articleCount = 0;

export function createSource(fields: Partial<Source> = {}): Source {
  return {
    id: 'baseline-daily',
    name: 'Baseline Daily',
    kind: 'web',
    feedUrl: 'https://baseline.example.com/feed',
    logoUrl: null,
    active: true,
    ...fields,
  };
}

/** An hour-old article in a cluster of its own. Either `source` or `sourceId` sets both. */
export function createArticle(fields: Partial<Article> = {}): Article {
  articleCount += 1;
  const id = fields.id ?? `article-${articleCount}`;
  const source =
    fields.source ??
    createSource(
      fields.sourceId ? {id: fields.sourceId, name: fields.sourceId} : {},
    );
  return {
    id,
    clusterId: `cluster-of-${id}`,
    kind: 'article',
    title: `Headline of ${id}`,
    excerpt: `Excerpt of ${id}`,
    url: `https://baseline.example.com/${id}`,
    imageUrl: null,
    videoUrl: null,
    durationSec: null,
    publishedAt: '2027-01-27T11:00:00Z',
    source,
    sourceId: source.id,
    surface: null,
    topicIds: [],
    articleCount: 1,
    sourceCount: 1,
    ...fields,
  };
}

export function createVideo(fields: Partial<Article> = {}): Article {
  return createArticle({
    kind: 'video',
    videoUrl: 'https://baseline.example.com/clip.mp4',
    durationSec: 95,
    ...fields,
  });
}

export function createArticleDetail(
  fields: Partial<ArticleDetail> = {},
): ArticleDetail {
  const topics = fields.topics ?? [];
  const topicIds = topics.map(topic => topic.id);
  return {...createArticle({topicIds, ...fields}), topics};
}

export function createFeedPage(
  items: Article[],
  nextCursor: string | null = null,
): FeedPage {
  return {items, nextCursor};
}

/** A cluster with one article for each entry of `articleFields`. The first is its lead. */
export function createCluster(articleFields: Partial<Article>[]): Cluster {
  const articles = articleFields.map(fields => createArticle(fields));
  const {id: leadArticleId, clusterId, publishedAt} = articles[0]!;
  const counts = {
    articleCount: articles.length,
    sourceCount: new Set(articles.map(article => article.sourceId)).size,
  };
  return {
    id: clusterId,
    leadArticleId,
    updatedAt: publishedAt,
    articles: articles.map(article => ({...article, ...counts, clusterId})),
    ...counts,
  };
}
