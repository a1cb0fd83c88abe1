import {postsApi} from 'data/api/postsApi';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {createComment, createPost, OTHER_MEMBER} from 'test/factories/posts';
import {flushListeners} from 'test/launchApp';
import {clearMemberData} from '../session/actions';
import {
  cacheFeed,
  cacheThread,
  MAX_CACHED_COMMENTS,
  MAX_CACHED_THREADS,
  selectCachedComments,
  selectCachedPost,
} from './slice';

async function createStoreWithPost() {
  const dependencies = createTestDependencies();
  const {store} = await createTestStore(dependencies);
  store.dispatch(cacheFeed({sort: 'top', posts: [createPost()]}));
  store.dispatch(cacheThread({post: createPost(), comments: []}));
  return {store, server: dependencies.server};
}

test('the least recently opened thread is dropped first', async () => {
  const {store} = await createStoreWithPost();

  for (let index = 0; index < MAX_CACHED_THREADS; index++) {
    store.dispatch(
      cacheThread({post: createPost({id: `later-${index}`}), comments: []}),
    );
  }

  expect(selectCachedComments(store.getState(), 'post-1')).toBeUndefined();
  expect(selectCachedComments(store.getState(), 'later-0')).toEqual([]);
});

test('only the start of a long thread is stored', async () => {
  const {store} = await createStoreWithPost();

  store.dispatch(
    cacheThread({
      post: createPost(),
      comments: Array(200).fill(createComment()),
    }),
  );

  expect(selectCachedComments(store.getState(), 'post-1')).toHaveLength(
    MAX_CACHED_COMMENTS,
  );
});

test('a block removes the stored posts of that member', async () => {
  const {store, server} = await createStoreWithPost();
  server.setResponse(`PUT /me/blocks/${OTHER_MEMBER.id}`, null);

  await store.dispatch(
    postsApi.endpoints.blockMember.initiate({memberId: OTHER_MEMBER.id}),
  );

  expect(selectCachedPost(store.getState(), 'post-1')).toBeUndefined();
});

test.each([
  {status: 404, isStored: false},
  {status: 500, isStored: true},
])('after status=$status, isStored=$isStored', async ({status, isStored}) => {
  const {store, server} = await createStoreWithPost();
  server.setError('GET /posts/post-1', status);

  await store.dispatch(postsApi.endpoints.getPost.initiate({postId: 'post-1'}));

  expect(Boolean(selectCachedPost(store.getState(), 'post-1'))).toBe(isStored);
});

test('a sent comment updates its post’s count without an open thread', async () => {
  const {store, server} = await createStoreWithPost();
  server.setResponse('POST /comments', createComment());
  server.setResponse('GET /posts/post-1', createPost({commentCount: 1}));

  await store.dispatch(
    postsApi.endpoints.createComment.initiate({
      createCommentRequest: createComment(),
    }),
  );
  await flushListeners();

  expect(selectCachedPost(store.getState(), 'post-1')?.commentCount).toBe(1);
});

test('sign-out removes the stored posts', async () => {
  const {store} = await createStoreWithPost();

  store.dispatch(clearMemberData());

  expect(selectCachedPost(store.getState(), 'post-1')).toBeUndefined();
});
