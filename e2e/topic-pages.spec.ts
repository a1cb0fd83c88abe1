import type {Page} from '@playwright/test';
import type {Draw} from '../src/data/api/generated/client';
import {
  createMatch,
  deleteMatch,
  getMatchRow,
  updateMatch,
} from './support/matches';
import {expect, test} from './support/test';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

test('a player page has results, news and videos', async ({page, phone}) => {
  await phone.launch({link: 'changeover://topic/iga-swiatek'});

  for (const name of [
    'Iga Świątek',
    'Recent results',
    'Latest news',
    'Latest video',
  ]) {
    await expect(getHeading(page, name)).toBeVisible();
  }
});

test('the live match on a player page updates', async ({
  devServices,
  page,
  phone,
}) => {
  const match = await createMatch(devServices);
  await phone.launch({
    link: `changeover://topic/${match.sideA.players[0]!.topicId}`,
  });
  await expect(getHeading(page, 'On court')).toBeVisible();

  await updateMatch(devServices, match, {sets: [{a: 5, b: 2}]});

  await expect(getMatchRow(page, match)).toHaveAccessibleName(/5–2/);
  await deleteMatch(devServices, match);
});

test('a follow on a topic page adds its chip to Home', async ({
  page,
  phone,
}) => {
  await phone.launch({link: 'changeover://topic/wimbledon'});

  await page.getByRole('button', {name: 'Follow Wimbledon'}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expect(page.getByRole('radio', {name: 'Wimbledon'})).toBeVisible();
});

test('unblocking a topic on its page restores its stories', async ({
  page,
  phone,
}) => {
  await phone.launch({
    link: 'changeover://topic/australian-open',
    state: {preferences: {blockedTopicIds: ['australian-open']}},
  });

  await page.getByRole('button', {name: 'Unblock', exact: true}).click();

  await expect(page.getByRole('article').first()).toBeVisible();
});

test('a draw in its semifinals opens at the quarterfinals', async ({
  page,
  phone,
}) => {
  await phone.launch({link: 'changeover://topic/australian-open'});

  await phone.openTab('Draw');

  await expect(getHeading(page, 'Quarterfinals')).toBeVisible();
});

test.describe('a finished draw of two rounds', () => {
  test.beforeEach(async ({phone}) => {
    await phone.launch({link: 'changeover://topic/wimbledon'});
    await phone.openTab('Draw');
  });

  test('opens at the final, with its champion', async ({page}) => {
    await expect(getHeading(page, 'Final')).toBeVisible();
    await expect(page.getByText('Champion', {exact: true})).toBeInViewport();
  });

  test('scrolls to the previous round', async ({api, page}) => {
    const {tournament} = await (
      await api.get('/topics/wimbledon/edition')
    ).json();
    const response = await api.get(
      `/tournaments/${tournament.id}/draw?eventType=mens_singles`,
    );
    const {rounds}: Draw = await response.json();
    const semifinal = rounds
      .find(({round}) => round === 'SF')!
      .slots.find(Boolean)!;

    await page
      .getByRole('button', {name: 'Previous round: Semifinals'})
      .click();

    await expect(getHeading(page, 'Semifinals')).toBeVisible();
    await expect(getMatchRow(page, semifinal)).toBeInViewport({ratio: 0.99});
  });
});
