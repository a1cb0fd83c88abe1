import type {APIRequestContext} from '@playwright/test';
import type {
  Article,
  ArticleTagList,
  Topic,
  TopicList,
} from '../../src/data/api/generated/client';
import {createMember} from './members';
import {fetchFeed} from './newsFeed';
import {test} from './test';

const TOUR_TOPIC_ID = 'mens-tour';
const RESERVED_ARTICLE_COUNT = 5;

interface TagTarget {
  article: Article;
  topic: Topic;
}

async function fetchMinorPlayers(api: APIRequestContext) {
  const path = '/topics?type=player&limit=100';
  const {nextCursor}: TopicList = await (await api.get(path)).json();
  const {items}: TopicList = await (
    await api.get(`${path}&cursor=${nextCursor}`)
  ).json();
  return items;
}

/**
 * Returns an article and a player that nobody has applied to it. No other spec uses the player,
 * and the article already has the player's tour, so acceptance changes no feed that they read.
 */
export async function findTagTarget(
  api: APIRequestContext,
): Promise<TagTarget> {
  const {parallelIndex, config} = test.info();
  // Each worker draws from its own partition of the players.
  const players = (await fetchMinorPlayers(api))
    .filter(player => player.tourTopicId === TOUR_TOPIC_ID)
    .filter((_, index) => index % config.workers === parallelIndex);
  const articles = (await fetchFeed(api)).filter(
    ({kind, topicIds}) =>
      kind === 'article' && topicIds.includes(TOUR_TOPIC_ID),
  );
  // Other specs and screenshots open the first articles of the feed.
  for (const article of articles.slice(RESERVED_ARTICLE_COUNT)) {
    const response = await api.get(`/articles/${article.id}/tags`);
    const {items, topicIds}: ArticleTagList = await response.json();
    const usedIds = [...topicIds, ...items.map(tag => tag.topic.id)];
    const topic = players.find(({id}) => !usedIds.includes(id));
    if (topic) {
      return {article, topic};
    }
  }
  throw new Error(
    `no unused tag among articleCount=${articles.length} and playerCount=${players.length}`,
  );
}

/** Applies the tag as each of `memberCount` new members. */
export async function createTags(
  api: APIRequestContext,
  devServices: APIRequestContext,
  {article, topic}: TagTarget,
  memberCount: number,
) {
  for (let index = 0; index < memberCount; index++) {
    const {headers} = await createMember(devServices);
    await api.post('/tags', {
      headers,
      data: {articleId: article.id, topicId: topic.id},
    });
  }
}
