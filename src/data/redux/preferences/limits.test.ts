import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {editPreferencesWithinLimits} from './limits';

test.each([
  ['followTopic', 'followedTopicIds'],
  ['blockTopic', 'blockedTopicIds'],
  ['blockSource', 'blockedSourceIds'],
] as const)('%s is refused after 200 ids', async (type, listName) => {
  const {store} = await createTestStore(createTestDependencies());
  const ids = Array.from({length: 201}, (_, index) => `id-${index}`);

  const results = ids.map(id =>
    store.dispatch(
      editPreferencesWithinLimits(
        type === 'blockSource' ? {type, sourceId: id} : {type, topicId: id},
      ),
    ),
  );

  expect(results.slice(-2)).toEqual([true, false]);
  expect(store.getState().preferences[listName]).toHaveLength(200);
});
