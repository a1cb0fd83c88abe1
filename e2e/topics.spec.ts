import type {Page} from '@playwright/test';
import type {TopicList} from '../src/data/api/generated/client';
import {expect, test} from './support/test';

function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

test('a player found in Discover appears under Following', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Topics');
  await phone.openTab('Discover');
  await page.getByRole('searchbox').fill('ruud');
  await getButton(page, 'Follow Casper Ruud').click();

  await phone.openTab('Following');

  await expect(getButton(page, 'Following Casper Ruud')).toBeVisible();
});

test('blocking a followed topic moves it to Blocked', async ({page, phone}) => {
  await phone.launch({state: {preferences: {followedTopicIds: ['betting']}}});
  await phone.openTab('Topics');

  await getButton(page, 'More options for Betting').click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('Follow your favourites')).toBeVisible();
  await phone.openTab('Blocked');
  await expect(getButton(page, 'Unblock Betting')).toBeVisible();
});

test('Following and Blocked keep their names after an offline restart', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Topics');
  await phone.openTab('Discover');
  await getButton(page, 'Follow Iga Świątek').click();
  await page.getByRole('radio', {name: 'Sources'}).click();
  await getButton(page, 'Block Court Report').click();
  await expect(page.getByText('Court Report blocked')).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await phone.openTab('Topics');

  await expect(getButton(page, 'Following Iga Świątek')).toBeVisible();
  await phone.openTab('Blocked');
  await expect(getButton(page, 'Unblock Court Report')).toBeVisible();
});

test('Discover loads further players on scrolling', async ({
  api,
  page,
  phone,
}) => {
  const response = await api.get('/topics?type=player&limit=70');
  const {items}: TopicList = await response.json();
  await phone.launch();
  await phone.openTab('Topics');
  await phone.openTab('Discover');
  await getButton(page, items[0]!.name).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getButton(page, items.at(-1)!.name)).toBeVisible({
      timeout: 250,
    });
  }).toPass({intervals: [0]});
});

test('the 201st follow is refused with a message', async ({
  api,
  page,
  phone,
}) => {
  const firstPage: TopicList = await (
    await api.get('/topics?type=player&limit=100')
  ).json();
  const secondPage: TopicList = await (
    await api.get(
      `/topics?type=player&limit=100&cursor=${firstPage.nextCursor}`,
    )
  ).json();
  const followedTopicIds = [...firstPage.items, ...secondPage.items].map(
    topic => topic.id,
  );
  await phone.launch({state: {preferences: {followedTopicIds}}});
  await phone.openTab('Topics');
  await expect(getButton(page, 'Following Iga Świątek')).toBeVisible();
  await phone.openTab('Discover');
  await page.getByRole('radio', {name: 'Tournaments'}).click();

  await getButton(page, 'Follow Wimbledon').click();

  await expect(page.getByText('You can follow up to 200 topics')).toBeVisible();
  await expect(getButton(page, 'Follow Wimbledon')).toBeVisible();
});
