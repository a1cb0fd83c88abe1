import {ResyncScheduler} from './ResyncScheduler';

function createFailure(status: number) {
  return {error: {status, field: null, message: 'Error'}};
}

async function runResync(firstResult: object) {
  const refetch = jest.fn().mockResolvedValueOnce(firstResult);
  const scheduler = new ResyncScheduler(refetch);
  await scheduler.runResync();
  return {refetch, scheduler};
}

test('repeats a request that was already in flight', async () => {
  const {refetch} = await runResync({startedTimeStamp: Date.now() - 1});

  await jest.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(2);
});

test.each([
  [503, 2],
  [404, 1],
])('status=%i leads to %i requests', async (status, expectedCount) => {
  const {refetch} = await runResync(createFailure(status));

  await jest.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(expectedCount);
});

test('does not retry once stopped', async () => {
  const {refetch, scheduler} = await runResync(createFailure(503));

  scheduler.stopResyncs();
  await jest.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(1);
});
