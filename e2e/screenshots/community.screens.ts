import type {APIRequestContext} from '@playwright/test';
import type {Post} from '../../src/data/api/generated/client';
import {captureScreen} from '../support/captureScreen';
import {zoomByDoubleTap} from '../support/imageViewer';
import {createMember, launchSignedIn} from '../support/members';
import {
  createComment,
  createPost,
  createPostLink,
  findPost,
  scrollToPost,
  selectPostAction,
  voteForFirstOption,
} from '../support/posts';
import {expect, test} from '../support/test';

const POLL_TITLE = 'Who lifts the men’s trophy?';
const STORY_TITLE = 'A grounds pass is the best ticket in tennis';
const LINKED_STORY_TITLE = 'Fritz v Medvedev took years off my life';

async function findFixtureLink(api: APIRequestContext, title: string) {
  const response = await api.get('/posts?sort=top&limit=100');
  const {items} = await response.json();
  return createPostLink(items.find((post: Post) => post.title === title));
}

test('Community', async ({api, devServices, page, phone}) => {
  const member = await createMember(devServices, {role: 'moderator'});
  await launchSignedIn(phone, member);
  await phone.openTab('Community');
  await page.getByRole('tab', {name: 'Top', exact: true}).click();
  await scrollToPost(page, POLL_TITLE);
  await captureScreen(page, 'community-unvoted');

  await findPost(page, POLL_TITLE).getByRole('radio').first().click();
  await captureScreen(page, 'community-content');

  await findPost(page, POLL_TITLE).getByRole('button', {name: 'More'}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'community-actions');

  await page.getByRole('button', {name: 'Report post'}).click();
  await page.getByRole('radio', {name: 'Hate speech'}).click();
  await captureScreen(page, 'community-report');

  // Deleting the account withdraws its vote from the shared fixture.
  await api.delete('/me', {headers: member.headers});
});

test('Community stories', async ({page, phone}) => {
  await phone.launch();
  await phone.openTab('Community');
  await page.getByRole('tab', {name: 'Top', exact: true}).click();
  await scrollToPost(page, LINKED_STORY_TITLE);
  await findPost(page, STORY_TITLE).evaluate(card => card.scrollIntoView());
  await captureScreen(page, 'community-signed-out');

  await phone.setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'community-offline');
});

test('Community without posts', async ({page, phone}) => {
  await phone.setPending('/posts');
  await phone.launch();
  await phone.openTab('Community');
  await captureScreen(page, 'community-loading');

  await phone.setError('/posts');
  await page.getByRole('tab', {name: 'Top', exact: true}).click();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'community-error');

  await phone.setResponse('/posts', {items: [], nextCursor: null});
  await page.getByRole('button', {name: 'Retry'}).click();
  await page.getByText('The court is yours').waitFor();
  await captureScreen(page, 'community-empty');
});

test('Post detail and the image viewer', async ({api, page, phone}) => {
  await phone.launch({link: await findFixtureLink(api, STORY_TITLE)});
  const commentButtons = page.getByRole('button', {name: 'this comment'});
  await commentButtons.first().waitFor();
  await captureScreen(page, 'post-detail-story');

  await page.getByRole('button', {name: 'Photo 2 of 3'}).click();
  await page.getByText('Photo 2 of 3').waitFor();
  await captureScreen(page, 'image-viewer-content');
  await zoomByDoubleTap(page);
  await captureScreen(page, 'image-viewer-zoomed');

  await page.getByRole('button', {name: 'Close'}).click();
  await page
    .getByRole('textbox')
    .fill('Court 3 in the late afternoon is the best seat in the whole sport.');
  await commentButtons.last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-detail-comments');
});

test('Post detail of a poll', async ({api, page, phone}) => {
  await phone.launch({link: await findFixtureLink(api, POLL_TITLE)});
  await page.getByRole('button', {name: 'See results'}).click();
  await captureScreen(page, 'post-detail-poll');

  await phone.setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'post-detail-offline');
});

test('Post detail of a closed poll', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const author = await createMember(devServices);
  const post = await createPost(api, author, {
    title: 'Who has the best drop shot on tour right now?',
    pollOptions: [
      'Alejandro Davidovich Fokina, but only when it is not raining',
      'Carlos Alcaraz',
    ],
  });
  await voteForFirstOption(api, author, post);
  await devServices.post(`/dev/posts/${post.id}/age`, {data: {days: 8}});
  await api.delete('/me', {headers: author.headers});
  await phone.launch({link: createPostLink(post)});
  await page.getByText('No comments yet').waitFor();
  await captureScreen(page, 'post-detail-closed-poll');
});

test('Post detail for its author', async ({api, devServices, page, phone}) => {
  const author = await createMember(devServices);
  const moderator = await createMember(devServices, {role: 'moderator'});
  const post = await createPost(api, author, {
    title: 'That umpire should never work again',
    body: 'Three overrules in one set, and every one of them wrong.',
  });
  await createComment(api, author, post.id, 'I have calmed down a little.');
  const comment = await createComment(api, author, post.id, 'No I haven’t.');
  async function hideItem(targetType: string, targetId: string) {
    await api.post('/moderation/hide', {
      headers: moderator.headers,
      data: {targetType, targetId},
    });
  }
  await launchSignedIn(phone, author, {link: createPostLink(post)});

  await page.getByRole('button', {name: 'this comment'}).first().click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'post-detail-own-actions');
  await page.getByRole('button', {name: 'Edit comment'}).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await captureScreen(page, 'comment-editor-content');
  await page.getByRole('button', {name: 'Close'}).click();

  await hideItem('post', post.id);
  await hideItem('comment', comment.id);
  await page.getByText('only you and moderators see it').waitFor();
  await captureScreen(page, 'post-detail-hidden');

  await selectPostAction(page, post.title, 'Delete post');
  await page.getByText('Delete this post?').waitFor();
  await captureScreen(page, 'post-detail-delete');
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await page.getByText('Post deleted').waitFor();
  await phone.openLink(createPostLink(post));
  await findPost(page, '[removed]').waitFor();
  await captureScreen(page, 'post-detail-removed');
});

test('Post detail without a post', async ({page, phone}) => {
  await phone.setPending('/posts/*');
  await phone.launch({link: createPostLink({id: crypto.randomUUID()})});
  await page.getByRole('button', {name: 'Back'}).waitFor();
  await captureScreen(page, 'post-detail-loading');

  await phone.setError('/posts/*');
  await phone.openLink(createPostLink({id: crypto.randomUUID()}));
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'post-detail-error');

  await phone.restoreRequests();
  await phone.openLink(createPostLink({id: crypto.randomUUID()}));
  await page.getByRole('heading', {name: 'isn’t available'}).waitFor();
  await captureScreen(page, 'post-detail-not-found');
});
