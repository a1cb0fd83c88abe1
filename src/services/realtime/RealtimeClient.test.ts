import {FakeSocket} from 'test/FakeSocket';
import {RealtimeClient} from './RealtimeClient';

function createClient() {
  const socket = new FakeSocket();
  const client = new RealtimeClient(socket);
  async function addSubscription(rooms = ['scores:1']) {
    const handlers = {onEvent: jest.fn(), onResync: jest.fn()};
    const unsubscribe = client.addSubscription({
      rooms,
      ...handlers,
    });
    await jest.advanceTimersByTimeAsync(0);
    return {...handlers, unsubscribe};
  }
  return {socket, client, addSubscription};
}

test('does not connect before the first subscription', () => {
  const {socket, client} = createClient();

  client.setEnabled(true);

  expect(socket.connected).toBe(false);
});

test('delivers each event with its name', async () => {
  const {socket, addSubscription} = createClient();
  const {onEvent} = await addSubscription();

  socket.sendEvent('scores:1', 'match.updated', 'match');

  expect(onEvent.mock.calls).toEqual([['match.updated', 'match']]);
});

test('leaves only the rooms that no other subscription uses', async () => {
  const {socket, addSubscription} = createClient();
  await addSubscription(['scores:1']);
  const {unsubscribe} = await addSubscription(['scores:1', 'scores:2']);

  unsubscribe();

  expect([...socket.rooms]).toEqual(['scores:1']);
});

test('doubles the retry delay from 1 s to 30 s', async () => {
  const {socket, addSubscription} = createClient();
  await addSubscription();

  socket.dropConnection();
  await jest.advanceTimersByTimeAsync(91_000);

  const times = socket.attemptTimes;
  const delays = times
    .slice(1)
    .map((time, index) => (time - times[index]!) / 1000);
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('subscribes and resyncs again after a server restart', async () => {
  const {socket, addSubscription} = createClient();
  const {onResync} = await addSubscription();

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect([...socket.rooms]).toEqual(['scores:1']);
  expect(onResync).toHaveBeenCalledTimes(2);
});

test('does not resync before the server has acknowledged the rooms', async () => {
  const {socket, addSubscription} = createClient();
  jest.spyOn(socket, 'emit').mockImplementation(() => {});

  const {onResync} = await addSubscription();

  expect(onResync).not.toHaveBeenCalled();
});

test('makes no attempt while disabled', async () => {
  const {socket, client, addSubscription} = createClient();
  await addSubscription();
  socket.dropConnection();

  client.setEnabled(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.attemptTimes).toHaveLength(1);
  expect(client.isReconnecting()).toBe(false);
});

test('skips the backoff when enabled again', async () => {
  const {socket, client, addSubscription} = createClient();
  await addSubscription();
  socket.dropConnection();
  await jest.advanceTimersByTimeAsync(40_000);
  client.setEnabled(false);

  socket.isReachable = true;
  client.setEnabled(true);

  expect(socket.connected).toBe(true);
});
