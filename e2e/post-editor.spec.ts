import type {Page} from '@playwright/test';
import {
  createDisplayName,
  createEmail,
  createMember,
  launchSignedIn,
  openFromProfile,
  PHOTO_PATH,
  pickPhotos,
  revokeSession,
  signInThroughScreens,
} from './support/members';
import {
  createPost,
  createPostLink,
  createPostTitle,
  findPost,
  openEditor,
  selectPostAction,
  submitPost,
} from './support/posts';
import {findStatistic} from './support/profile';
import {expect, test} from './support/test';

const PHOTO_PATHS = [PHOTO_PATH, 'src/assets/artwork/grass-ball.webp'];

function findField(page: Page, name: string) {
  return page.getByRole('textbox', {name});
}

test('acceptance 6: Compose prompts a reader to sign in, and the draft is kept', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const title = createPostTitle();
  await launchSignedIn(phone, member);
  await openEditor(phone);
  await findField(page, 'Title').fill(title);

  await test.step('a 401 signs the member out', async () => {
    await revokeSession(api, member);
    await submitPost(page);
    await expect(findField(page, 'Email')).toBeVisible();
    await phone.waitUntilStored('drafts', title);
    await phone.restart();
  });

  await openEditor(phone);
  await expect(findField(page, 'Email')).toBeVisible();
  await signInThroughScreens(page, devServices, member.email);

  await expect(findField(page, 'Title')).toHaveValue(title);
  await submitPost(page);
  await expect(findPost(page, title)).toBeVisible();
});

test('acceptance 7: a poll needs two options, and posting earns 5 reputation', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const earlierPost = await createPost(api, member);
  const title = createPostTitle();
  const findByline = (postTitle: string, reputation: number) =>
    findPost(page, postTitle).getByRole('button', {
      name: `${member.displayName}, ${reputation} reputation`,
    });
  await launchSignedIn(phone, member, {link: createPostLink(earlierPost)});
  await expect(findByline(earlierPost.title, 5)).toBeVisible();
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await openEditor(phone);
  await page.getByRole('tab', {name: 'Poll'}).click();
  await findField(page, 'Question').fill(title);
  await findField(page, 'Option 1').fill('Sinner');
  await submitPost(page);
  await expect(
    page.getByText('A poll needs at least 2 options.'),
  ).toBeVisible();

  await findField(page, 'Option 2').fill('Alcaraz');
  await page.getByRole('button', {name: 'Add option'}).click();
  await findField(page, 'Option 3').fill('Djokovic');
  await submitPost(page);

  await expect(findPost(page, title).getByRole('radio')).toHaveCount(3);
  await expect(findByline(title, 10)).toBeVisible();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await openFromProfile(page);
  await expect(findStatistic(page, 'Reputation', 10)).toBeVisible();
});

test('a new member signs in from Discuss, accepts the rules and posts the draft', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const [article] = (await (await api.get('/feed')).json()).items;
  const title = createPostTitle();
  // The shared article may already have a discussion.
  await phone.setResponse('/articles/*/discussion', {
    postId: null,
    commentCount: 0,
  });
  await phone.launch({link: `changeover://article/${article.id}`});
  await page.getByRole('button', {name: /^Discuss/}).click();
  await findField(page, 'Title').fill(title);

  await submitPost(page);
  await signInThroughScreens(
    page,
    devServices,
    createEmail(),
    createDisplayName(),
  );
  await page.getByRole('button', {name: 'Agree and post'}).click();

  await expect(findPost(page, title)).toContainText(article.title);
});

test('a story and its photos survive a failed upload and a restart', async ({
  devServices,
  page,
  phone,
}) => {
  const title = createPostTitle();
  await launchSignedIn(phone, await createMember(devServices));
  await openEditor(phone);
  await pickPhotos(page.getByRole('button', {name: 'Add photos'}), PHOTO_PATHS);
  await expect(page.getByText('2 / 4')).toBeVisible();
  await findField(page, 'Title').fill(title);
  await phone.setError('/media');
  await submitPost(page);
  await expect(page.getByText('A photo didn’t upload.')).toBeVisible();

  await phone.waitUntilStored('drafts', title);
  await phone.restoreRequests();
  await phone.restart();
  await openEditor(phone);
  await submitPost(page);

  const photo = findPost(page, title).getByRole('button', {
    name: 'Photo 2 of 2',
  });
  await expect(photo.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a retry after a lost response creates one post, with the latest text', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const title = createPostTitle();
  await launchSignedIn(phone, member);
  await openEditor(phone);
  await findField(page, 'Title').fill(title);
  await phone.dropResponses('/posts');
  await submitPost(page);
  await expect(page.getByText('We can’t reach Changeover.')).toBeVisible();

  await phone.restoreRequests();
  await findField(page, 'Text').fill('One more thought.');
  await submitPost(page);

  await expect(findPost(page, title)).toContainText('One more thought.');
  const response = await api.get(`/members/${member.id}/posts`);
  expect((await response.json()).items).toHaveLength(1);
});

test('the sixth post of a day is refused with the time to try again', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  for (let postCount = 0; postCount < 5; postCount++) {
    const post = await createPost(api, member);
    await api.delete(`/posts/${post.id}`, {headers: member.headers});
  }
  await launchSignedIn(phone, member);
  await openEditor(phone);
  await findField(page, 'Title').fill('One too many');

  await submitPost(page);

  await expect(page.getByText(/daily post limit\. Try again in/)).toBeVisible();
});

test('an edited post shows its new text and says so', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const post = await createPost(api, member, {body: 'Five sets.'});
  await launchSignedIn(phone, member, {link: createPostLink(post)});

  await selectPostAction(page, post.title, 'Edit post');
  await findField(page, 'Text').fill('Four sets.');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(findPost(page, post.title)).toContainText('Four sets.');
  await expect(findPost(page, post.title)).toContainText('edited');
});
