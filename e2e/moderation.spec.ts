import type {APIRequestContext, Page} from '@playwright/test';
import {createMember, launchSignedIn, openFromProfile} from './support/members';
import type {Phone} from './support/Phone';
import {
  createPost,
  createPostLink,
  createReport,
  findPost,
  scrollToPost,
  selectPostAction,
  submitReport,
} from './support/posts';
import {openAuthorProfile, selectMemberAction} from './support/profile';
import {expect, test} from './support/test';

async function createReportedPost(
  api: APIRequestContext,
  devServices: APIRequestContext,
  reportCount: number,
) {
  const author = await createMember(devServices);
  const post = await createPost(api, author);
  for (let index = 0; index < reportCount; index++) {
    await createReport(api, await createMember(devServices), {
      targetType: 'post',
      targetId: post.id,
    });
  }
  return {author, post};
}

async function fetchPublicStatus(api: APIRequestContext, postId: string) {
  return (
    await api.get(`/posts/${postId}`, {failOnStatusCode: false})
  ).status();
}

async function openQueue(phone: Phone, devServices: APIRequestContext) {
  await launchSignedIn(
    phone,
    await createMember(devServices, {role: 'moderator'}),
  );
  await openFromProfile(phone.page, 'Moderation queue');
}

async function pressCardButton(page: Page, title: string, name: string) {
  await scrollToPost(page, title);
  await findPost(page, title).getByRole('button', {name, exact: true}).click();
}

test('acceptance 9: a third report hides a post and lists it in the queue', async ({
  api,
  createPhone,
  devServices,
  page,
  phone,
}) => {
  const {post} = await createReportedPost(api, devServices, 2);
  await launchSignedIn(phone, await createMember(devServices));
  await phone.openTab('Community');
  await scrollToPost(page, post.title);

  await selectPostAction(page, post.title, 'Report post');
  await submitReport(page, 'Hate speech');

  await expect(page.getByText('A moderator will take a look')).toBeVisible();
  await expect(findPost(page, post.title)).toBeHidden();
  const moderatorPhone = await createPhone();
  await openQueue(moderatorPhone, devServices);
  await scrollToPost(moderatorPhone.page, post.title);
  await expect(findPost(moderatorPhone.page, post.title)).toContainText(
    /3 reports.*Spam or advertising× 2.*Hate speech× 1.*Hidden automatically/,
  );
});

test('Hide removes a post for readers, and its author sees the notice', async ({
  api,
  createPhone,
  devServices,
  page,
  phone,
}) => {
  const {author, post} = await createReportedPost(api, devServices, 1);
  await openQueue(phone, devServices);

  await pressCardButton(page, post.title, 'Hide');

  await expect(page.getByText('Post hidden')).toBeVisible();
  await expect(findPost(page, post.title)).toBeHidden();
  expect(await fetchPublicStatus(api, post.id)).toBe(404);
  const authorPhone = await createPhone();
  await launchSignedIn(authorPhone, author);
  await openFromProfile(authorPhone.page);
  await expect(findPost(authorPhone.page, post.title)).toContainText(
    'only you and moderators see it',
  );
});

test('Dismiss restores an auto-hidden post', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const {post} = await createReportedPost(api, devServices, 3);
  await openQueue(phone, devServices);

  await pressCardButton(page, post.title, 'Dismiss');

  await expect(page.getByText('Reports dismissed')).toBeVisible();
  await expect(findPost(page, post.title)).toBeHidden();
  expect(await fetchPublicStatus(api, post.id)).toBe(200);
});

test('Restore in the Hidden list makes a post visible again', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const {post} = await createReportedPost(api, devServices, 1);
  await openQueue(phone, devServices);
  await pressCardButton(page, post.title, 'Hide');
  await expect(page.getByText('Post hidden')).toBeVisible();

  await page.getByRole('tab', {name: 'Hidden'}).click();
  await pressCardButton(page, post.title, 'Restore');

  await expect(page.getByText('Post restored')).toBeVisible();
  await expect(findPost(page, post.title)).toBeHidden();
  expect(await fetchPublicStatus(api, post.id)).toBe(200);
});

test('a moderator resets the name of a reported profile', async ({
  api,
  createPhone,
  devServices,
  page,
  phone,
}) => {
  const {author, post} = await createReportedPost(api, devServices, 0);
  const reporterPhone = await createPhone();
  await launchSignedIn(reporterPhone, await createMember(devServices), {
    link: createPostLink(post),
  });
  await openAuthorProfile(reporterPhone.page, author);
  await selectMemberAction(reporterPhone.page, author, 'Report profile');
  await submitReport(reporterPhone.page);
  await expect(
    reporterPhone.page.getByText('A moderator will take a look'),
  ).toBeVisible();
  await openQueue(phone, devServices);

  await pressCardButton(page, author.displayName, 'Take action');
  await page.getByRole('button', {name: 'Reset name'}).click();
  await page
    .getByRole('dialog', {name: 'Reset this name?'})
    .getByRole('button', {name: 'Reset name'})
    .click();

  await expect(page.getByText('Name reset to')).toBeVisible();
  await expect(findPost(page, author.displayName)).toBeHidden();
  const response = await api.get('/me', {headers: author.headers});
  expect(await response.json()).toMatchObject({hasGeneratedName: true});
});

test('a moderator suspends a member and lifts the suspension', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const {author, post} = await createReportedPost(api, devServices, 0);
  await launchSignedIn(
    phone,
    await createMember(devServices, {role: 'moderator'}),
    {link: createPostLink(post)},
  );
  await openAuthorProfile(page, author);

  await selectMemberAction(page, author, 'Suspend');
  await page.getByRole('button', {name: 'Suspend for 1 week'}).click();
  await expect(page.getByText('Suspended until')).toBeVisible();
  await selectMemberAction(page, author, 'Lift suspension');

  await expect(page.getByText('Suspended until')).toBeHidden();
});
