import {topicsApi} from 'data/api/topicsApi';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {createTopic, serveTopics, SINNER} from 'test/factories/topics';
import {clearMemberData} from '../session/actions';
import {cacheTopic, topicCacheSlice} from './slice';

test('250 ids are cached through three requests', async () => {
  const topics = Array.from({length: 250}, (_, index) =>
    createTopic({id: `topic-${index}`}),
  );
  const topicIds = topics.map(topic => topic.id);
  const dependencies = createTestDependencies();
  serveTopics(dependencies.server, topics);
  const {store} = await createTestStore(dependencies);

  await store.dispatch(topicsApi.endpoints.listTopicsByIds.initiate(topicIds));

  expect(store.getState().topicCache.ids).toEqual(topicIds);
  expect(dependencies.server.getRequests('GET /topics')).toHaveLength(3);
});

test('clearMemberData empties the cache', () => {
  const state = topicCacheSlice.reducer(undefined, cacheTopic(SINNER));

  expect(topicCacheSlice.reducer(state, clearMemberData()).ids).toEqual([]);
});
