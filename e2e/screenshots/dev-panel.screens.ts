import {
  DESKTOP_VIEWPORT,
  getNotifications,
  getWidget,
} from '../support/devPanel';
import {createMatch, deleteMatch, startMatch} from '../support/matches';
import {createEmail} from '../support/members';
import {allowNotifications} from '../support/push';
import {expect, test} from '../support/test';

test.use({viewport: DESKTOP_VIEWPORT});

test('development panel', async ({page, phone, api, devServices}) => {
  const match = await createMatch(devServices, {
    playerA: 'Jannik Sinner',
    playerB: 'Holger Rune',
    status: 'scheduled',
  });
  await api.post('/auth/request', {data: {email: createEmail()}});
  await phone.launch({isFirstRun: true});
  await allowNotifications(page, match.playerA);
  await startMatch(devServices, match);

  await expect(getNotifications(page).first()).toBeVisible();
  await expect(getWidget(page)).toContainText('Sinner');
  await page.screenshot({path: 'screenshots/dev-panel.png'});
  await deleteMatch(devServices, match);
});
