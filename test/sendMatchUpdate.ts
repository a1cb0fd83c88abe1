import {act} from '@testing-library/react-native';
import type {Match} from 'data/api/generated/client';
import type {TestDependencies} from './createTestDependencies';
import {advanceTime} from './renderScene';

const SUBSCRIPTION_DELAY_MS = 100;

/** Lets pending responses render and subscribe, and then sends `match.updated`. */
export async function sendMatchUpdate(
  {socket}: TestDependencies,
  match: Match,
) {
  await advanceTime(SUBSCRIPTION_DELAY_MS);
  act(() =>
    socket.sendEvent(`scores:${match.tournamentId}`, 'match.updated', match),
  );
}
