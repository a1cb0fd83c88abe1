import type {Topic} from 'data/api/generated/client';
import {editPreferences} from 'data/redux/preferences/slice';
import {cacheTopic} from 'data/redux/topicCache/slice';
import type {FakeServer} from '../FakeServer';

export function createTopic(overrides: Partial<Topic> = {}): Topic {
  return {
    id: 'jannik-sinner',
    type: 'player',
    name: 'Jannik Sinner',
    shortName: overrides.name ?? 'Sinner',
    aliases: [],
    country: null,
    surface: null,
    tourTopicId: null,
    ...overrides,
  };
}

export const SINNER = createTopic({country: 'IT', tourTopicId: 'mens-tour'});
export const SWIATEK = createTopic({
  id: 'iga-swiatek',
  name: 'Iga Świątek',
  shortName: 'Świątek',
  country: 'PL',
  tourTopicId: 'womens-tour',
});
export const WIMBLEDON = createTopic({
  id: 'wimbledon',
  type: 'tournament',
  name: 'Wimbledon',
  country: 'GB',
  surface: 'grass',
});
export const WOMENS_TOUR = createTopic({
  id: 'womens-tour',
  type: 'tour',
  name: 'Women’s tour',
});
export const BETTING = createTopic({
  id: 'betting',
  type: 'theme',
  name: 'Betting',
});

/** Actions for `renderScene` that follow `topics`. */
export function createFollowActions(...topics: Topic[]) {
  return topics.flatMap(topic => [
    cacheTopic(topic),
    editPreferences({type: 'followTopic', topicId: topic.id}),
  ]);
}

/** Actions for `renderScene` that block `topics`. */
export function createBlockActions(...topics: Topic[]) {
  return topics.flatMap(topic => [
    cacheTopic(topic),
    editPreferences({type: 'blockTopic', topicId: topic.id}),
  ]);
}

/** Answers `GET /topics` from `topics`. `q` matches a part of the id. */
export function serveTopics(
  server: FakeServer,
  topics = [SINNER, SWIATEK, WIMBLEDON, WOMENS_TOUR, BETTING],
) {
  server.setHandler('GET /topics', ({params: {q = '', type, ids}}) => ({
    items: topics.filter(
      topic =>
        topic.id.includes(String(q).toLowerCase()) &&
        (!type || topic.type === type) &&
        (!ids || String(ids).split(',').includes(topic.id)),
    ),
    nextCursor: null,
  }));
}
