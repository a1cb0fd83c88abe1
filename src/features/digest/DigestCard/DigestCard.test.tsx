import {screen} from '@testing-library/react-native';
import {DIGEST_MAX_AGE_SEC} from 'data/api/digestApi';
import type {Digest} from 'data/api/generated/client';
import {markDigestRead} from 'data/redux/digest/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle} from 'test/factories/articles';
import {createDigest} from 'test/factories/digests';
import {createFinishedMatch} from 'test/factories/matches';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {suspendApp} from 'test/suspendApp';
import {DigestCard} from '.';

const DIGEST = createDigest({
  results: [createFinishedMatch({finishedAt: '2027-01-27T11:30:00Z'})],
  articles: [createArticle(), createArticle()],
});
const SUMMARY = '1 result and 2 stories since last night';

async function renderCard(digest: Digest | null, lastReadAt?: string) {
  const dependencies = createTestDependencies();
  if (digest) {
    dependencies.server.setResponse('GET /digest', digest);
  }
  const actions = lastReadAt ? [markDigestRead(lastReadAt)] : [];
  const scene = await renderScene(DigestCard, {dependencies, actions});
  await advanceTime(100);
  return scene;
}

test('counts the results and stories of the period', async () => {
  await renderCard(DIGEST);

  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
});

test('shows the closing message when no item is newer than the last read', async () => {
  await renderCard(DIGEST, '2027-01-27T11:45:00Z');

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('shows the counts when a result is newer than the last read', async () => {
  await renderCard(DIGEST, '2027-01-27T11:15:00Z');

  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
});

test('opens the digest even after its request has failed', async () => {
  const {navigation} = await renderCard(null);

  await pressControl(/^Catch up in 90 seconds, Results, top stories/);

  expect(navigation.getCurrentRoute()?.name).toBe('Digest');
});

test.each([
  [DIGEST_MAX_AGE_SEC / 2, 1],
  [DIGEST_MAX_AGE_SEC, 2],
])(
  'after %i s in the background, the request count is %i',
  async (durationSec, expectedCount) => {
    const {store, dependencies} = await renderCard(DIGEST);

    await suspendApp(store.dispatch, durationSec * 1000);

    expect(dependencies.server.getRequests('GET /digest')).toHaveLength(
      expectedCount,
    );
  },
);
