import type {APIRequestContext} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {createMember, launchSignedIn} from '../support/members';
import {fetchFeed} from '../support/newsFeed';
import {test} from '../support/test';

const TAGGED_TITLE = 'Why the kick serve is making a comeback';

async function findTaggedArticleLink(api: APIRequestContext) {
  const article = (await fetchFeed(api)).find(
    ({title}) => title === TAGGED_TITLE,
  )!;
  return `changeover://article/${article.id}`;
}

test('Tag', async ({api, devServices, page, phone}) => {
  await launchSignedIn(phone, await createMember(devServices), {
    link: await findTaggedArticleLink(api),
  });
  await page.getByText('2 of 3').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'tag-article');

  await page.getByRole('button', {name: 'Add a tag'}).click();
  await page.getByText('Topics to try').waitFor();
  await captureScreen(page, 'tag-content');

  await page.getByRole('searchbox').fill('zzzz');
  await page.getByRole('heading', {name: /^No /}).waitFor();
  await captureScreen(page, 'tag-empty');

  await phone.setError('/tags', 429, {
    field: null,
    message: 'You’ve reached the daily tag limit. Try again in 3 hours.',
  });
  await page.getByRole('searchbox').fill('al');
  await page
    .getByRole('button', {name: 'Tag Alejandro Davidovich Fokina'})
    .click();
  await page.getByText('daily tag limit').waitFor();
  await captureScreen(page, 'tag-limit');

  await page.getByRole('searchbox').clear();
  await phone.setOffline(true);
  await page.getByText('tagging is paused').waitFor();
  await captureScreen(page, 'tag-offline');
});

test('Tag without a response', async ({api, page, phone}) => {
  await phone.setError('/articles/*/tags');
  await phone.launch({link: await findTaggedArticleLink(api)});
  await page.getByRole('button', {name: 'Add a tag'}).click();
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'tag-error');

  await phone.setPending('/articles/*/tags');
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'tag-loading');
});
