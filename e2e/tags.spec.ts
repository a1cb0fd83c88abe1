import {
  createMember,
  launchSignedIn,
  openFromProfile,
  signInThroughScreens,
} from './support/members';
import {getCard, scrollToCard} from './support/newsFeed';
import {findStatistic} from './support/profile';
import {createTags, findTagTarget} from './support/tags';
import {expect, test} from './support/test';

test('the third member’s tap makes a tag a topic and earns 3 reputation', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const {article, topic} = await findTagTarget(api);
  await createTags(api, devServices, {article, topic}, 2);
  await launchSignedIn(phone, await createMember(devServices), {
    link: `changeover://article/${article.id}`,
  });
  await expect(page.getByText('2 of 3').first()).toBeVisible();

  await page.getByRole('button', {name: `Confirm ${topic.name}`}).click();

  await expect(
    page.getByRole('status', {name: 'New badge: Good Call'}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: topic.name, exact: true}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await openFromProfile(page);
  await expect(findStatistic(page, 'Reputation', 3)).toBeVisible();
});

test('a reader searches for a topic from the sheet, signs in and tags', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const {article, topic} = await findTagTarget(api);
  const {email} = await createMember(devServices);
  await phone.launch();
  await scrollToCard(page, article);
  await getCard(page, article)
    .getByRole('button', {name: 'More options'})
    .click();
  await page.getByRole('button', {name: 'Tag', exact: true}).click();

  await page.getByRole('searchbox').fill(topic.name);
  await page.getByRole('button', {name: `Tag ${topic.name}`}).click();
  await signInThroughScreens(page, devServices, email);

  await expect(page.getByText('2 more fans need to agree')).toBeVisible();
  await expect(page.getByText('1 of 3')).toBeVisible();
});
