import type {Page} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {getDigestCard} from '../support/digest';
import {expect, test} from '../support/test';

const preferences = {followedTopicIds: ['iga-swiatek', 'carlos-alcaraz']};

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', {name})
    .evaluate(heading => heading.scrollIntoView());
}

test('digest content', async ({page, phone}) => {
  await phone.launch({state: {preferences}});
  await expect(getDigestCard(page)).toContainText('since');
  await captureScreen(page, 'digest-card');

  await getDigestCard(page).click();
  await captureScreen(page, 'digest-content');

  await scrollToHeading(page, 'Top stories');
  await captureScreen(page, 'digest-articles');

  await scrollToHeading(page, 'Worth a watch');
  await captureScreen(page, 'digest-videos');

  await scrollToHeading(page, 'You’re all caught up');
  await captureScreen(page, 'digest-end');
});

test('digest in spoiler-free mode', async ({page, phone}) => {
  await phone.launch({state: {preferences, settings: {isSpoilerFree: true}}});
  await getDigestCard(page).click();
  await scrollToHeading(page, 'Up next');
  await captureScreen(page, 'digest-spoiler-free');
});

test('digest states', async ({page, phone}) => {
  await phone.setError('/digest');
  await phone.launch();
  await getDigestCard(page).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'digest-error');

  await phone.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'digest-offline');

  await phone.setPending('/digest');
  await phone.setOffline(false);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'digest-loading');
});

test('digest of an empty period', async ({api, page, phone}) => {
  const digest = await (await api.get('/digest')).json();
  await phone.setResponse('/digest', {
    ...digest,
    results: [],
    articles: [],
    videos: [],
  });
  await phone.launch();
  await getDigestCard(page).click();
  await expect(page.getByText('A quiet spell on tour')).toBeVisible();
  await captureScreen(page, 'digest-empty');
});
