import {getDigestCard} from './support/digest';
import {
  createMatch,
  deleteMatch,
  finishMatch,
  getMatchRow,
} from './support/matches';
import {expect, test} from './support/test';

const DIGEST_URL_PATTERN = /\/api\/digest/;

test('the digest has its sections in order, and an end', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await expect(getDigestCard(page)).toContainText(
    /\d+ results and 5 stories since/,
  );

  await getDigestCard(page).click();

  await expect(page.getByTestId('digest').getByRole('heading')).toHaveText([
    /^Since /,
    'Results',
    'Top stories',
    'Worth a watch',
    'Up next',
    'You’re all caught up',
  ]);
});

test('reading to the end starts the next digest at that time', async ({
  page,
  phone,
}) => {
  const firstResponse = page.waitForResponse(DIGEST_URL_PATTERN);
  await phone.launch();
  const {generatedAt} = await (await firstResponse).json();
  await getDigestCard(page).click();
  const homeButton = page.getByRole('button', {name: 'Back to Home'});

  await homeButton.scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('progressbar', {name: 'Reading progress'}),
  ).toHaveAttribute('aria-valuenow', '100');
  const nextRequest = page.waitForRequest(DIGEST_URL_PATTERN);
  await homeButton.click();

  const {searchParams} = new URL((await nextRequest).url());
  expect(searchParams.get('since')).toBe(generatedAt);
});

test('spoiler-free mode hides a followed player’s result until a tap', async ({
  devServices,
  page,
  phone,
}) => {
  const match = await createMatch(devServices);
  await finishMatch(devServices, match);
  await phone.launch({
    state: {
      preferences: {followedTopicIds: [match.sideA.players[0]!.topicId]},
      settings: {isSpoilerFree: true},
    },
  });
  await getDigestCard(page).click();
  const row = getMatchRow(page, match);
  await expect(row).toHaveAccessibleName(/score hidden/);

  await row.click();

  await expect(row).toHaveAccessibleName(/ beat .*6–/);
  await deleteMatch(devServices, match);
});
