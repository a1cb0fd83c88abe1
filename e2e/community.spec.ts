import type {Page} from '@playwright/test';
import {createMember, launchSignedIn} from './support/members';
import {
  createComment,
  createPost,
  createPostLink,
  findPost,
  scrollToPost,
  selectPostAction,
  submitReport,
  uploadArtwork,
  voteForFirstOption,
} from './support/posts';
import {expect, test} from './support/test';

async function castVote(page: Page, optionText: string) {
  const response = page.waitForResponse('**/api/votes');
  await page.getByRole('radio', {name: optionText}).click();
  const {options} = await (await response).json();
  return options.map(({voteCount}: {voteCount: number}) => voteCount);
}

test('acceptance 8: a changed vote moves one count, and the poll locks after 7 days', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const author = await createMember(devServices);
  const post = await createPost(api, author, {
    pollOptions: ['Sinner', 'Alcaraz'],
  });
  await voteForFirstOption(api, author, post);
  await launchSignedIn(phone, await createMember(devServices), {
    link: createPostLink(post),
  });
  const findOption = (name: string) => page.getByRole('radio', {name});

  expect(await castVote(page, 'Sinner')).toEqual([2, 0]);
  await expect(findOption('Sinner, 100%')).toBeChecked();
  expect(await castVote(page, 'Alcaraz')).toEqual([1, 1]);
  await expect(findOption('Alcaraz, 50%')).toBeChecked();
  await expect(findPost(page, post.title)).toContainText('2 votes');

  await devServices.post(`/dev/posts/${post.id}/age`, {data: {days: 7}});
  await phone.restart();
  await phone.openLink(createPostLink(post));
  await expect(page.getByText('Poll closed.')).toBeVisible();
  await expect(findOption('Sinner, 50%')).toBeDisabled();
});

test('acceptance 10: in airplane mode, cached articles show and the comment box is disabled', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const post = await createPost(api, member);
  const comment = await createComment(
    api,
    member,
    post.id,
    'Read this offline.',
  );
  const feedResponse = page.waitForResponse('**/api/feed?*');
  await launchSignedIn(phone, member);
  const [article] = (await (await feedResponse).json()).items;
  async function openPost() {
    await phone.openTab('Community');
    await scrollToPost(page, post.title);
    await page.getByRole('button', {name: post.title}).click();
  }
  await phone.waitUntilStored('articleCache', article.id);
  await openPost();
  await phone.waitUntilStored('postCache', comment.id);

  await phone.setOffline(true);
  await phone.restart();

  await expect(page.getByText(article.title).first()).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Offline');
  await openPost();
  await expect(page.getByText(comment.body)).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Comment'})).toBeDisabled();
  await expect(
    page.getByText('You can comment once you’re back online.'),
  ).toBeVisible();
});

test('an upvote in Post detail shows on the card', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const post = await createPost(api, await createMember(devServices));
  await launchSignedIn(phone, await createMember(devServices));
  await phone.openTab('Community');
  await scrollToPost(page, post.title);
  await page.getByRole('button', {name: post.title}).click();

  await page.getByRole('checkbox', {name: 'Upvote, 0 upvotes'}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expect(page.getByRole('heading', {name: 'Community'})).toBeVisible();
  await expect(
    findPost(page, post.title).getByRole('checkbox', {name: '1 upvote'}),
  ).toBeChecked();
});

test('a member can report a post only once', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const post = await createPost(api, await createMember(devServices));
  await launchSignedIn(phone, await createMember(devServices), {
    link: createPostLink(post),
  });

  for (const expectedMessage of [
    'Thanks. A moderator will take a look.',
    'You’ve already reported this.',
  ]) {
    await selectPostAction(page, post.title, 'Report post');
    await submitReport(page);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
});

test('the author still sees a post that a moderator hid, with its photo', async ({
  api,
  createPhone,
  devServices,
  page,
  phone,
}) => {
  const author = await createMember(devServices);
  const imageUrls = await uploadArtwork(api, author, ['clay-ball']);
  const post = await createPost(api, author, {imageUrls});
  const link = createPostLink(post);
  const moderatorPhone = await createPhone();
  await launchSignedIn(
    moderatorPhone,
    await createMember(devServices, {role: 'moderator'}),
    {link},
  );

  await selectPostAction(moderatorPhone.page, post.title, 'Hide post');
  await moderatorPhone.page
    .getByRole('button', {name: 'Hide', exact: true})
    .click();
  await expect(moderatorPhone.page.getByText('Post hidden')).toBeVisible();
  await launchSignedIn(phone, author, {link});

  await expect(page.getByText('Hidden from the community')).toBeVisible();
  const photo = page.getByRole('button', {name: 'Photo 1 of 1'});
  await expect(photo.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
