import axios, {AxiosError} from 'axios';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {generatedApi} from './generated/client';

const {getHealth} = generatedApi.endpoints;

/** Fails as axios's own adapters do when no response arrives within `timeout`. */
function rejectAtTimeout({timeout}) {
  const error = new AxiosError('timeout', AxiosError.ECONNABORTED);
  return new Promise((_resolve, reject) => setTimeout(reject, timeout, error));
}

test.each([
  [9_900, undefined],
  [10_100, 'That took too long. Please try again.'],
])(
  'after %i ms without a response the error is %s',
  async (durationMs, expectedMessage) => {
    const httpClient = axios.create({adapter: rejectAtTimeout});
    const {store} = await createTestStore({
      ...createTestDependencies(),
      httpClient,
    });

    store.dispatch(getHealth.initiate());
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(getHealth.select()(store.getState()).error?.message).toBe(
      expectedMessage,
    );
  },
);
