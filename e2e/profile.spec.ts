import {createMember, launchSignedIn, openFromProfile} from './support/members';
import {fetchFeed, getCard} from './support/newsFeed';
import {
  createComment,
  createPost,
  createPostLink,
  createPostTitle,
  findPost,
  openEditor,
  selectPostAction,
  submitPost,
} from './support/posts';
import {
  findStatistic,
  openAuthorProfile,
  selectMemberAction,
} from './support/profile';
import {expect, test} from './support/test';

test('a first post is celebrated, and its badge and reputation show on Profile', async ({
  devServices,
  page,
  phone,
}) => {
  const title = createPostTitle();
  const celebration = page.getByRole('status', {
    name: 'New badge: First Serve',
  });
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page);
  await expect(findStatistic(page, 'Posts', 0)).toBeVisible();
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await openEditor(phone);
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await submitPost(page);

  await expect(celebration).toHaveCSS('pointer-events', 'none');
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await openFromProfile(page);
  await expect(findStatistic(page, 'Reputation', 5)).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'First Serve, First post, earned'}),
  ).toBeVisible();
  await expect(findPost(page, title)).toBeVisible();
  await expect(celebration).toBeHidden();
});

test('a member edits a post from Profile', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const post = await createPost(api, member);
  const newTitle = createPostTitle();
  await launchSignedIn(phone, member);
  await openFromProfile(page);

  await selectPostAction(page, post.title, 'Edit post');
  await page.getByRole('textbox', {name: 'Title'}).fill(newTitle);
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(findPost(page, newTitle)).toContainText('edited');
});

test('deleting a post from Profile reverses its reputation', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const post = await createPost(api, member);
  await launchSignedIn(phone, member);
  await openFromProfile(page);
  await expect(findStatistic(page, 'Reputation', 5)).toBeVisible();

  await selectPostAction(page, post.title, 'Delete post');
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('No posts yet')).toBeVisible();
  await expect(findStatistic(page, 'Reputation', 0)).toBeVisible();
});

test('a member edits and then deletes a comment from Profile', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  await createComment(
    api,
    member,
    (await createPost(api, member)).id,
    'What a rally',
  );
  const moreButton = page.getByRole('button', {
    name: 'More about this comment',
  });
  await launchSignedIn(phone, member);
  await openFromProfile(page);
  await page.getByRole('tab', {name: 'Comments'}).click();

  await moreButton.click();
  await page.getByRole('button', {name: 'Edit comment'}).click();
  await page.getByRole('textbox', {name: 'Comment'}).fill('What a tiebreak');
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(
    page.getByRole('article', {name: 'What a tiebreak'}),
  ).toBeVisible();
  await moreButton.click();
  await page.getByRole('button', {name: 'Delete comment'}).click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect(findStatistic(page, 'Comments', 0)).toBeVisible();
});

test('Profile lists a saved story while signed out and offline', async ({
  api,
  page,
  phone,
}) => {
  // The oldest article is not in the cache of Home.
  const article = (await fetchFeed(api)).at(-1)!;
  await phone.launch({link: `changeover://article/${article.id}`});
  await page.getByRole('button', {name: 'Save for later'}).click();
  await phone.waitUntilStored('savedArticles', article.id);
  await phone.setOffline(true);
  await phone.restart();

  await openFromProfile(page);
  await getCard(page, article)
    .getByRole('button', {name: article.title, exact: true})
    .click();

  await expect(page.getByRole('heading', {name: article.title})).toBeVisible();
});

test('signing out closes the confirmation and shows the sign-in card', async ({
  devServices,
  page,
  phone,
}) => {
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page, 'Sign out');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeInViewport();
});

test('a member who was blocked from their profile is unblocked under Blocked', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const author = await createMember(devServices);
  const post = await createPost(api, author);
  const backButton = page.getByRole('button', {name: 'Back', exact: true});
  await launchSignedIn(phone, await createMember(devServices), {
    link: createPostLink(post),
  });
  await openAuthorProfile(page, author);
  await selectMemberAction(page, author, `Block ${author.displayName}`);
  await expect(page.getByText('You blocked this member')).toBeVisible();
  await backButton.click();
  await expect(page.getByText('This post isn’t available')).toBeVisible();
  await backButton.click();

  await phone.openTab('Topics');
  await page.getByRole('tab', {name: 'Blocked'}).click();
  await page
    .getByRole('button', {name: `Unblock ${author.displayName}`})
    .click();

  await expect(page.getByText('Nothing blocked')).toBeVisible();
  await phone.openLink(createPostLink(post));
  await expect(findPost(page, post.title)).toBeVisible();
});
