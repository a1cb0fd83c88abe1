import type {Page} from '@playwright/test';
import {createMember, launchSignedIn} from './support/members';
import {
  createComment,
  createPost,
  createPostLink,
  findPost,
  selectPostAction,
} from './support/posts';
import {expect, test} from './support/test';

async function sendComment(page: Page, body: string) {
  const field = page.getByRole('textbox', {name: 'Comment'});
  await field.fill(body);
  await page.getByRole('button', {name: 'Send comment'}).click();
  await expect(field).toHaveValue('');
}

async function selectCommentAction(page: Page, actionName: string) {
  await page.getByRole('button', {name: 'More about this comment'}).click();
  await page.getByRole('button', {name: actionName}).click();
}

test('a comment from a second phone appears live', async ({
  api,
  createPhone,
  devServices,
  page,
  phone,
}) => {
  const author = await createMember(devServices);
  const post = await createPost(api, author);
  const link = createPostLink(post);
  const secondPhone = await createPhone();
  await phone.launch({link});
  await expect(page.getByText('No comments yet')).toBeVisible();
  await launchSignedIn(secondPhone, author, {link});

  await sendComment(secondPhone.page, 'What a tiebreak!');

  await expect(page.getByText('What a tiebreak!')).toBeVisible({timeout: 5000});
  await expect(page.getByRole('button', {name: '1 comment'})).toBeVisible();
});

test('a member edits a comment', async ({api, devServices, page, phone}) => {
  const member = await createMember(devServices);
  const post = await createPost(api, member);
  await createComment(api, member, post.id, 'Out by a mile.');
  await launchSignedIn(phone, member, {link: createPostLink(post)});

  await selectCommentAction(page, 'Edit comment');
  await page.getByRole('textbox', {name: 'Comment'}).fill('On the line.');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('edited')).toBeVisible();
  await expect(page.getByText('On the line.')).toBeVisible();
});

test('a deleted post stays as “[removed]” until its last comment is deleted', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const post = await createPost(api, member);
  await createComment(api, member, post.id, 'Still here.');
  await launchSignedIn(phone, member, {link: createPostLink(post)});
  const confirmButton = page.getByRole('button', {name: 'Delete', exact: true});

  await selectPostAction(page, post.title, 'Delete post');
  await confirmButton.click();
  await expect(page.getByText('Post deleted')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.openLink(createPostLink(post));
  await expect(findPost(page, '[removed]')).toBeVisible();

  await selectCommentAction(page, 'Delete comment');
  await confirmButton.click();
  await expect(page.getByText('This post isn’t available')).toBeVisible();
});

test('blocking a member hides their comment until Undo', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const commenter = await createMember(devServices);
  const post = await createPost(api, member);
  await createComment(api, commenter, post.id, 'You know nothing.');
  await launchSignedIn(phone, member, {link: createPostLink(post)});

  await selectCommentAction(page, `Block ${commenter.displayName}`);
  await expect(page.getByText('You know nothing.')).toHaveCount(0);

  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(page.getByText('You know nothing.')).toBeVisible();
});

for (const commentCount of [20, 55]) {
  test(`a sent comment scrolls into view in a thread of ${commentCount}`, async ({
    api,
    devServices,
    page,
    phone,
  }) => {
    const member = await createMember(devServices);
    const post = await createPost(api, member, {body: 'Deuce. '.repeat(200)});
    for (let index = 0; index < commentCount; index++) {
      await createComment(api, member, post.id, `Point ${index}.`);
    }
    await launchSignedIn(phone, member, {link: createPostLink(post)});
    await page.getByText('Point 0.').waitFor();

    await sendComment(page, 'Game, set and match.');

    await expect(page.getByText('Game, set and match.')).toBeInViewport();
  });
}
