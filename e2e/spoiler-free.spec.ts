import {
  createMatch,
  finishMatch,
  getMatchRow,
  openFollowedScores,
} from './support/matches';
import {expect, test} from './support/test';

test('the switch masks results, and a tap reveals one', async ({
  phone,
  page,
  devServices,
}) => {
  const revealedMatch = await createMatch(devServices);
  const maskedMatch = await createMatch(devServices);
  await finishMatch(devServices, revealedMatch, 'b');
  await finishMatch(devServices, maskedMatch, 'b');
  await openFollowedScores(phone, [revealedMatch, maskedMatch]);

  await page.getByRole('switch', {name: 'Spoiler-free mode'}).click();
  await page.getByRole('tab', {name: 'Results'}).click();
  await expect(page.getByText('Headlines are not hidden')).toBeVisible();
  await getMatchRow(page, revealedMatch).click();

  await expect(getMatchRow(page, revealedMatch)).toHaveAccessibleName(
    / beat .*6–0/,
  );
  await expect(getMatchRow(page, maskedMatch)).not.toHaveAccessibleName(
    / beat |\d/,
  );
  await expect(getMatchRow(page, maskedMatch)).not.toContainText(/\d/);
});

test('the mode survives a restart, on Home and in Match detail', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  await openFollowedScores(phone, [match]);
  await page.getByRole('switch', {name: 'Spoiler-free mode'}).click();
  await phone.waitUntilStored('settings', '"isSpoilerFree":"true"');

  await phone.restart();

  await expect(getMatchRow(page, match)).toHaveAccessibleName(/score hidden/);
  await phone.openLink(`changeover://match/${match.id}`);
  await expect(
    page.getByRole('button', {name: 'Reveal this match'}),
  ).toBeVisible();
  await expect(page.getByText('Set by set')).toBeHidden();
});
