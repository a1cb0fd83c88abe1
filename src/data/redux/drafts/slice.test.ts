import {postsApi} from 'data/api/postsApi';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {createPage, createPoll, createPost} from 'test/factories/posts';
import {savePostDraft, selectPostDraft} from './slice';

const POST = createPost({type: 'poll', poll: createPoll()});
const DRAFT = {
  idByType: {story: 'unused', poll: POST.id},
  type: 'poll',
  title: `${POST.title} `,
  body: POST.body,
  pollOptions: ['Sinner', 'Alcaraz', ''],
  imageUrls: [],
  pickedImages: [],
  linkedArticleId: null,
};

const {listMemberPostPages, listPostPages} = postsApi.endpoints;

/** Returns what is left of `draft` after `listQuery` has returned `POST`. */
async function getDraftAfterQuery(draft, listQuery) {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse('GET /posts', createPage([POST]));
  dependencies.server.setResponse(
    'GET /members/member-1/posts',
    createPage([POST]),
  );
  const {store} = await createTestStore(dependencies);
  store.dispatch(savePostDraft({key: 'new', draft}));
  await store.dispatch(listQuery);
  return selectPostDraft(store.getState(), 'new');
}

test.each([
  ['the feed', listPostPages.initiate('new')],
  ['the profile', listMemberPostPages.initiate('member-1')],
])('a draft is deleted once %s lists its post', async (_name, listQuery) => {
  expect(await getDraftAfterQuery(DRAFT, listQuery)).toBeUndefined();
});

test.each([
  {body: 'One more thought.'},
  {pollOptions: ['Sinner', 'Alcaraz', 'Djokovic']},
  {pickedImages: [{fileName: 'photo-1.jpg'}]},
])('a published draft with the later change %j is kept', async change => {
  const draft = {...DRAFT, ...change};

  expect(
    await getDraftAfterQuery(draft, listPostPages.initiate('new')),
  ).toEqual(draft);
});
