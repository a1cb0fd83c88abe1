import type {Topic} from 'data/api/generated/client';
import {TopicDetailScene} from 'scenes/topic-detail';
import type {TestDependencies} from './createTestDependencies';
import {advanceTime, renderScene} from './renderScene';

/** Renders the page of `topic`, and waits for the requests of its first section. */
export async function renderTopicPage(
  dependencies: TestDependencies,
  topic: Topic,
) {
  dependencies.server.setResponse(`GET /topics/${topic.id}`, topic);
  const scene = await renderScene(TopicDetailScene, {
    dependencies,
    params: {topicId: topic.id},
  });
  // The first pass renders the topic, whose section then sends its own requests.
  await advanceTime(100);
  await advanceTime(100);
  return scene;
}
