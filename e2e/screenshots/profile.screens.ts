import {captureScreen} from '../support/captureScreen';
import {
  createMember,
  createSession,
  launchSignedIn,
  openFromProfile,
} from '../support/members';
import {fetchFeed} from '../support/newsFeed';
import {
  createPost,
  createPostLink,
  openEditor,
  submitPost,
} from '../support/posts';
import {openAuthorProfile} from '../support/profile';
import {expect, test} from '../support/test';

test('Profile signed out', async ({page, phone}) => {
  await phone.launch();
  await openFromProfile(page);
  await captureScreen(page, 'profile-signed-out');
});

test('Profile signed in', async ({api, devServices, page, phone}) => {
  const articles = (await fetchFeed(api)).slice(0, 7);
  await launchSignedIn(
    phone,
    await createSession(devServices, 'member@example.com'),
    {state: {savedArticles: {articles}}},
  );
  await openFromProfile(page);
  await page
    .getByRole('button', {name: 'More about this post'})
    .first()
    .waitFor();
  await captureScreen(page, 'profile-content');

  await page.getByRole('tab', {name: 'Saved'}).click();
  await captureScreen(page, 'profile-saved');

  await page.getByRole('tab', {name: 'Comments'}).click();
  await page
    .getByRole('button', {name: 'More about this comment'})
    .first()
    .waitFor();
  await page
    .getByRole('button', {name: 'Delete my account'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-comments');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'profile-sign-out');
});

test('Profile without a response', async ({devServices, page, phone}) => {
  await phone.setPending('/me');
  await phone.setPending('/members/*/posts');
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page);
  await captureScreen(page, 'profile-loading');

  await phone.restoreRequests();
  await phone.setError('/members/*/posts');
  await phone.restart();
  await openFromProfile(page);
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'profile-error');

  await phone.setOffline(true);
  await page.getByText('saved stories are still here').waitFor();
  await captureScreen(page, 'profile-offline');
});

test('Profile of a new member', async ({devServices, page, phone}) => {
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page);
  await page.getByText('No posts yet').waitFor();
  await captureScreen(page, 'profile-empty');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await openEditor(phone);
  await page
    .getByRole('textbox', {name: 'Title'})
    .fill('My first night session');
  await submitPost(page);
  await page.getByRole('status', {name: 'New badge'}).waitFor();
  await captureScreen(page, 'badges-celebration');
});

test('Profile of a suspended member', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices, {
    displayName: `one_handed_backhand_${Date.now() % 10_000}`,
  });
  const {headers} = await createMember(devServices, {role: 'moderator'});
  const post = await createPost(api, member, {
    title: 'Free streams of every match',
  });
  await api.post('/moderation/hide', {
    headers,
    data: {targetType: 'post', targetId: post.id},
  });
  await api.put(`/moderation/members/${member.id}/suspension`, {
    headers,
    data: {until: new Date(Date.now() + 86_400_000)},
  });
  await launchSignedIn(phone, member);
  await openFromProfile(page);
  await page.getByText(post.title).waitFor();
  await captureScreen(page, 'profile-suspended');
});

test('member profile', async ({api, devServices, page, phone}) => {
  const [post] = (await (await api.get('/posts?sort=top')).json()).items;
  await launchSignedIn(
    phone,
    await createMember(devServices, {role: 'moderator'}),
    {link: createPostLink(post)},
  );
  const moreButton = page.getByRole('button', {
    name: `More about ${post.author.displayName}`,
  });
  await openAuthorProfile(page, post.author);
  await page.getByText('upvotes ·').first().waitFor();
  await captureScreen(page, 'member-profile-content');

  await moreButton.click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'member-profile-actions');

  await page.getByRole('button', {name: 'Suspend'}).click();
  await page.getByRole('radio', {name: '1 month'}).click();
  await captureScreen(page, 'member-profile-suspend');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await moreButton.click();
  await page.getByRole('button', {name: 'Block '}).click();
  await page.getByText('You blocked this member').waitFor();
  await captureScreen(page, 'member-profile-blocked');

  await phone.restart();
  await phone.openTab('Topics');
  await page.getByRole('tab', {name: 'Blocked'}).click();
  await page.getByRole('button', {name: 'Unblock'}).waitFor();
  await captureScreen(page, 'topics-blocked-members');
});

test('member profile without a response', async ({api, page, phone}) => {
  const [post] = (await (await api.get('/posts?sort=top')).json()).items;
  const retryButton = page.getByRole('button', {name: 'Retry'});
  await phone.setError('/members/*', 404);
  await phone.launch({link: createPostLink(post)});
  await openAuthorProfile(page, post.author);
  await page.getByText('This member isn’t here').waitFor();
  await captureScreen(page, 'member-profile-not-found');

  await page.getByRole('button', {name: 'Go back'}).click();
  await phone.setError('/members/*');
  await openAuthorProfile(page, post.author);
  await retryButton.waitFor();
  await captureScreen(page, 'member-profile-error');

  await phone.setOffline(true);
  await page.getByRole('heading', {name: 'You’re offline'}).waitFor();
  await captureScreen(page, 'member-profile-offline');

  await phone.setPending('/members/*');
  await phone.setOffline(false);
  await retryButton.waitFor({state: 'hidden'});
  await captureScreen(page, 'member-profile-loading');
});
