import type {APIRequestContext} from '@playwright/test';
import {
  createMember,
  createSession,
  launchSignedIn,
  openFromProfile,
  signInThroughScreens,
  type TestMember,
} from './support/members';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

function getFollowingButton({page}: Phone, topicName: string) {
  return page.getByRole('button', {name: `Following ${topicName}`});
}

async function findTopic(phone: Phone, topicName: string) {
  await phone.openTab('Topics');
  await phone.openTab('Discover');
  await phone.page.getByRole('searchbox').fill(topicName);
  const button = phone.page.getByRole('button', {name: `Follow ${topicName}`});
  await button.waitFor();
  return button;
}

async function followTopic(phone: Phone, topicName: string) {
  await (await findTopic(phone, topicName)).click();
}

function pollStoredFollows(api: APIRequestContext, {headers}: TestMember) {
  return expect.poll(async () => {
    const response = await api.get('/prefs', {headers});
    return (await response.json()).followedTopicIds;
  });
}

test('a follow on one phone reaches the other', async ({
  api,
  createPhone,
  devServices,
  phone,
}) => {
  const member = await createMember(devServices);
  const otherPhone = await createPhone();
  await launchSignedIn(phone, member);
  await launchSignedIn(
    otherPhone,
    await createSession(devServices, member.email),
  );

  await followTopic(phone, 'Wimbledon');
  await pollStoredFollows(api, member).toEqual(['wimbledon']);
  await otherPhone.restart();
  await otherPhone.openTab('Topics');

  await expect(getFollowingButton(otherPhone, 'Wimbledon')).toBeVisible();
});

test('an offline follow syncs without erasing the follows of the other phone', async ({
  api,
  createPhone,
  devServices,
  phone,
}) => {
  const member = await createMember(devServices);
  const otherPhone = await createPhone();
  await launchSignedIn(phone, member);
  await launchSignedIn(
    otherPhone,
    await createSession(devServices, member.email),
  );
  const followButton = await findTopic(phone, 'Wimbledon');
  await phone.setOffline(true);
  await followButton.click();
  await followTopic(otherPhone, 'US Open');
  await pollStoredFollows(api, member).toEqual(['us-open']);

  await phone.setOffline(false);

  await pollStoredFollows(api, member).toEqual(['us-open', 'wimbledon']);
  await phone.page.getByRole('searchbox').fill('US Open');
  await expect(getFollowingButton(phone, 'US Open')).toBeVisible();
});

test('signing in merges follows, and a block wins', async ({
  api,
  createPhone,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const followedTopicIds = ['wimbledon', 'us-open'];
  await launchSignedIn(await createPhone(), member, {
    state: {preferences: {followedTopicIds}},
  });
  await pollStoredFollows(api, member).toEqual(followedTopicIds);
  await phone.launch({
    state: {
      preferences: {
        followedTopicIds: ['iga-swiatek'],
        blockedTopicIds: ['us-open'],
      },
    },
  });

  await openFromProfile(page, 'Sign in');
  await signInThroughScreens(page, devServices, member.email);

  await pollStoredFollows(api, member).toEqual(['wimbledon', 'iga-swiatek']);
});
