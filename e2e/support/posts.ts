import {randomInt} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {expect, type APIRequestContext, type Page} from '@playwright/test';
import type {
  Comment,
  CreatePostRequest,
  Post,
  TargetRequest,
} from '../../src/data/api/generated/client';
import type {TestMember} from './members';
import type {Phone} from './Phone';

export function createPostTitle() {
  return `Notes from court ${randomInt(10_000_000)}`;
}

/** Creates a story with a unique title, or a poll when `pollOptions` is given. */
export async function createPost(
  api: APIRequestContext,
  author: TestMember,
  request: Partial<CreatePostRequest> = {},
): Promise<Post> {
  const response = await api.post('/posts', {
    headers: author.headers,
    data: {
      type: request.pollOptions ? 'poll' : 'story',
      title: createPostTitle(),
      ...request,
    },
  });
  return response.json();
}

export async function createComment(
  api: APIRequestContext,
  author: TestMember,
  postId: string,
  body: string,
): Promise<Comment> {
  const response = await api.post('/comments', {
    headers: author.headers,
    data: {postId, body},
  });
  return response.json();
}

export async function createReport(
  api: APIRequestContext,
  reporter: TestMember,
  target: TargetRequest,
  reason = 'Spam or advertising',
) {
  await api.post('/reports', {
    headers: reporter.headers,
    data: {...target, reason},
  });
}

export function createPostLink(post: Pick<Post, 'id'>) {
  return `changeover://post/${post.id}`;
}

/** The card in Community, or the post at the top of Post detail. */
export function findPost(page: Page, title: string) {
  return page.getByRole('article', {name: title, exact: true});
}

/** Opens the menu of the post with `title` and presses the row `actionName`. */
export async function selectPostAction(
  page: Page,
  title: string,
  actionName: string,
) {
  await findPost(page, title)
    .getByRole('button', {name: 'More about this post'})
    .click();
  await page.getByRole('button', {name: actionName}).click();
}

/** Completes the open report sheet. */
export async function submitReport(page: Page, reason = 'Spam or advertising') {
  await page.getByRole('radio', {name: reason}).click();
  await page.getByRole('button', {name: 'Send report'}).click();
}

/** Uploads the app's illustrations with `names`, such as `clay-ball`, and returns their URLs. */
export function uploadArtwork(
  api: APIRequestContext,
  uploader: TestMember,
  names: string[],
): Promise<string[]> {
  return Promise.all(
    names.map(async name => {
      const response = await api.post('/media', {
        headers: uploader.headers,
        multipart: {file: createReadStream(`src/assets/artwork/${name}.webp`)},
      });
      return (await response.json()).url;
    }),
  );
}

/** Scrolls Community down to a card, which the posts of other tests can push out of view. */
export async function scrollToPost(page: Page, title: string) {
  const card = findPost(page, title);
  await page.getByRole('article').first().waitFor();
  await page.mouse.move(195, 400);
  await expect(async () => {
    if (!(await card.isVisible())) {
      await page.mouse.wheel(0, 200);
    }
    await expect(card).toBeVisible({timeout: 300});
  }).toPass({intervals: [0]});
}

export async function openEditor(phone: Phone) {
  await phone.openTab('Community');
  await phone.page.getByRole('button', {name: 'Compose a post'}).click();
}

export async function submitPost(page: Page) {
  await page.getByRole('button', {name: 'Post', exact: true}).click();
}

export async function voteForFirstOption(
  api: APIRequestContext,
  voter: TestMember,
  post: Post,
) {
  await api.post('/votes', {
    headers: voter.headers,
    data: {postId: post.id, optionId: post.poll!.options[0]!.id},
  });
}
