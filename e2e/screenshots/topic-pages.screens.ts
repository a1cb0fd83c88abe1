import type {Page} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/test';

async function openTopic(phone: Phone, topicId: string, isSpoilerFree = false) {
  await phone.launch({
    link: `changeover://topic/${topicId}`,
    state: {
      preferences: {followedTopicIds: ['australian-open']},
      settings: {isSpoilerFree},
    },
  });
  await expect(
    phone.page.getByRole('button', {name: 'Back', exact: true}),
  ).toBeVisible();
}

async function captureLoadedScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await captureScreen(page, `topic-${name}`);
}

test('player page', async ({page, phone}) => {
  await openTopic(phone, 'jannik-sinner');
  await captureLoadedScreen(page, 'player');

  await phone.openTab('Matches');
  await captureLoadedScreen(page, 'player-matches');

  await page
    .getByRole('button', {name: 'More options for Jannik Sinner'})
    .click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureLoadedScreen(page, 'sheet');

  await page.getByRole('button', {name: 'Block', exact: true}).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureLoadedScreen(page, 'blocked');
});

for (const [topicId, name] of [
  ['alejandro-davidovich-fokina', 'long-name'],
  ['womens-tour', 'tour'],
  ['unknown', 'not-found'],
] as const) {
  test(`topic page: ${name}`, async ({page, phone}) => {
    await openTopic(phone, topicId);
    await captureLoadedScreen(page, name);
  });
}

test('tournament page', async ({page, phone}) => {
  await openTopic(phone, 'australian-open');
  for (const section of ['News', 'Matches', 'Videos', 'Draw']) {
    await phone.openTab(section);
    await captureLoadedScreen(page, `tournament-${section.toLowerCase()}`);
  }

  await page.getByRole('button', {name: /^Next round/}).click();
  await captureLoadedScreen(page, 'draw-next-round');

  await page.getByRole('radio', {name: 'Men’s doubles', exact: true}).click();
  await captureLoadedScreen(page, 'draw-doubles');
});

test('draw with a champion', async ({page, phone}) => {
  await openTopic(phone, 'wimbledon');
  await phone.openTab('Draw');
  await captureLoadedScreen(page, 'draw-champion');
});

test('topic pages in spoiler-free mode', async ({page, phone}) => {
  await openTopic(phone, 'australian-open', true);
  await phone.openTab('Draw');
  await captureLoadedScreen(page, 'draw-spoiler-free');

  await phone.openTab('Matches');
  await captureLoadedScreen(page, 'matches-spoiler-free');

  await phone.openLink('changeover://topic/jannik-sinner');
  await expect(page.getByText('Reveal latest result')).toBeVisible();
  await captureLoadedScreen(page, 'player-spoiler-free');
});

test('player page with a failed group', async ({page, phone}) => {
  await phone.setError('/topics/*/matches');
  await openTopic(phone, 'jannik-sinner');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureLoadedScreen(page, 'player-failed-group');
});

test('tournament page without a draw', async ({page, phone}) => {
  await phone.setResponse('/topics/*/edition', {
    tournament: null,
    drawEventTypes: [],
  });
  await openTopic(phone, 'roland-garros');
  await phone.openTab('Draw');
  await captureLoadedScreen(page, 'draw-empty');
});

test('topic page states', async ({page, phone}) => {
  await phone.setError('/tournaments/*/draw');
  await openTopic(phone, 'wimbledon');
  await phone.openTab('Draw');
  await captureLoadedScreen(page, 'error');

  await phone.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'topic-offline');

  await phone.setPending('/tournaments/*/draw');
  await phone.setOffline(false);
  await captureScreen(page, 'topic-draw-loading');

  await phone.setPending('/topics/*');
  await phone.openLink('changeover://topic/coco-gauff');
  await captureScreen(page, 'topic-loading');
});
