import {captureScreen} from '../support/captureScreen';
import {createMember, launchSignedIn, pickPhotos} from '../support/members';
import {
  createPost,
  createPostLink,
  openEditor,
  selectPostAction,
  submitPost,
  voteForFirstOption,
} from '../support/posts';
import {expect, test} from '../support/test';

const PHOTO_PATHS = ['clay-racket', 'hard-stadium', 'grass-ball'].map(
  name => `src/assets/artwork/${name}.webp`,
);

test('Create post with a story', async ({devServices, page, phone}) => {
  await launchSignedIn(
    phone,
    await createMember(devServices, {acceptRules: false}),
  );
  await openEditor(phone);
  const titleField = page.getByRole('textbox', {name: 'Title'});
  await titleField.waitFor();
  await captureScreen(page, 'post-editor-empty');

  await titleField.fill(
    'My first night session was worth every minute of the queue',
  );
  await page
    .getByRole('textbox', {name: 'Text'})
    .fill(
      'We got in at seven and left at two. Nobody in our row sat down for the fifth set.',
    );
  await pickPhotos(page.getByRole('button', {name: 'Add photos'}), PHOTO_PATHS);
  await page.getByText('3 / 4').waitFor();
  await captureScreen(page, 'post-editor-story');

  await phone.setError('/media');
  await submitPost(page);
  await page.getByText('A photo didn’t upload.').waitFor();
  await captureScreen(page, 'post-editor-upload-error');

  await phone.setPending('/media');
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'post-editor-uploading');

  await phone.restart();
  await phone.restoreRequests();
  await openEditor(phone);
  await submitPost(page);
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'post-editor-rules');
});

test('Create post with a poll', async ({api, page, phone}) => {
  const [article] = (await (await api.get('/feed')).json()).items;
  await phone.setResponse('/articles/*/discussion', {
    postId: null,
    commentCount: 0,
  });
  await phone.launch({link: `changeover://article/${article.id}`});
  await page.getByRole('button', {name: /^Discuss/}).click();
  await page.getByRole('tab', {name: 'Poll'}).click();
  await page
    .getByRole('textbox', {name: 'Question'})
    .fill('Who wins on Sunday?');
  await page.getByRole('textbox', {name: 'Option 1'}).fill('Sinner');
  await page.getByRole('button', {name: 'Add option'}).click();
  await captureScreen(page, 'post-editor-linked-poll');

  await phone.setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'post-editor-offline');

  await page.getByRole('button', {name: 'Discard'}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'post-editor-discard');
});

test('Edit post', async ({api, devServices, page, phone}) => {
  const author = await createMember(devServices);
  const post = await createPost(api, author, {
    title: 'Best return of serve ever?',
    pollOptions: ['Djokovic', 'Agassi'],
  });
  await launchSignedIn(phone, author, {link: createPostLink(post)});
  await selectPostAction(page, post.title, 'Edit post');
  const optionField = page.getByRole('textbox', {name: 'Option 2'});
  await optionField.fill('');
  await page.getByRole('button', {name: 'Save'}).click();
  await captureScreen(page, 'post-editor-invalid');

  await voteForFirstOption(api, author, post);
  await optionField.fill('Murray');
  await page.getByRole('button', {name: 'Save'}).click();
  await optionField.waitFor({state: 'detached'});
  await captureScreen(page, 'post-editor-locked-options');
});
