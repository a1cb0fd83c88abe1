import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {DESKTOP_VIEWPORT, getWidget} from './support/devPanel';
import {createMatch, deleteMatch} from './support/matches';
import {createMember} from './support/members';
import {fetchFeed} from './support/newsFeed';
import {completeOnboarding} from './support/onboarding';
import {createPost, createPostLink, findPost} from './support/posts';
import {expect, test} from './support/test';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true}).first();
}

async function expectBackToOpenTab(
  page: Page,
  tabName: string,
  buttonName = 'Back',
) {
  await page.getByRole('button', {name: buttonName, exact: true}).click();
  await expect(
    page.getByRole('tab', {name: tabName, selected: true}),
  ).toBeVisible();
}

test('an article link launches Article above Home', async ({
  page,
  phone,
  api,
}) => {
  const [article] = await fetchFeed(api);

  await phone.launch({link: `changeover://article/${article!.id}`});

  await expect(getHeading(page, article!.title)).toBeVisible();
  await expectBackToOpenTab(page, 'Home');
});

test('a match link launches Match detail above Home', async ({
  page,
  phone,
  devServices,
}) => {
  const match = await createMatch(devServices);

  await phone.launch({link: `changeover://match/${match.id}`});

  await expect(page.getByRole('link', {name: match.playerA})).toBeVisible();
  await expectBackToOpenTab(page, 'Home');
  await deleteMatch(devServices, match);
});

test('a post link launches Post detail above Home', async ({
  page,
  phone,
  api,
  devServices,
}) => {
  const post = await createPost(api, await createMember(devServices));

  await phone.launch({link: createPostLink(post)});

  await expect(findPost(page, post.title)).toBeVisible();
  await expectBackToOpenTab(page, 'Home');
});

test('a topic link opens its page above the current tab', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Scores');

  await phone.openLink('changeover://topic/jannik-sinner');

  await expect(getHeading(page, 'Jannik Sinner')).toBeVisible();
  await expectBackToOpenTab(page, 'Scores');
});

test('a link on the first run opens after onboarding', async ({
  page,
  phone,
}) => {
  await phone.launch({
    isFirstRun: true,
    link: 'changeover://topic/jannik-sinner',
  });

  await completeOnboarding(page, ['Coco Gauff']);

  await expect(getHeading(page, 'Jannik Sinner')).toBeVisible();
  await expectBackToOpenTab(page, 'Home');
});

for (const type of ['article', 'match', 'post', 'topic']) {
  test(`a link to a missing ${type} shows the not-found state`, async ({
    page,
    phone,
  }) => {
    await phone.launch({link: `changeover://${type}/${randomUUID()}`});
    await expectBackToOpenTab(page, 'Home', 'Go back');

    await phone.openLink(`changeover://${type}/Malformed_ID`);
    await expectBackToOpenTab(page, 'Home', 'Go back');
  });
}

test('the development panel sends no request in a narrow window', async ({
  page,
  phone,
}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await phone.launch();
  await expect(page.getByRole('article').first()).toBeVisible();

  expect(requestUrls.filter(url => /\/dev\/|\/widget/.test(url))).toEqual([]);
});

test.describe('the widget', () => {
  test.use({viewport: DESKTOP_VIEWPORT});

  test('opens a followed player’s live match', async ({
    page,
    phone,
    devServices,
  }) => {
    const match = await createMatch(devServices);
    const {topicId, shortName} = match.sideA.players[0]!;
    await phone.launch({state: {preferences: {followedTopicIds: [topicId]}}});

    await getWidget(page).getByRole('button', {name: shortName}).click();

    await expect(page.getByRole('link', {name: match.playerB})).toBeVisible();
    await deleteMatch(devServices, match);
  });

  test('opens a headline', async ({page, phone, api}) => {
    const {headlines} = await (await api.get('/widget')).json();
    const {title} = headlines[1];
    await phone.launch();

    await getWidget(page).getByRole('button', {name: title}).click();

    await expect(getHeading(page, title)).toBeVisible();
    await expectBackToOpenTab(page, 'Home');
  });

  test('shows its empty state when it has no content', async ({
    page,
    phone,
  }) => {
    await phone.setResponse('/widget', {match: null, headlines: []});
    const response = page.waitForResponse(/\/api\/widget/);

    await phone.launch();
    await response;

    await expect(getWidget(page)).toContainText('Your tennis, at a glance');
  });
});
