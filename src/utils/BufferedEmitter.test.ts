import {BufferedEmitter} from './BufferedEmitter';

test('delivers the latest earlier value to the first listener', () => {
  const emitter = new BufferedEmitter();
  const listener = jest.fn();
  emitter.emit('first');
  emitter.emit('second');

  emitter.addListener(listener);

  expect(listener.mock.calls).toEqual([['second']]);
});

test('does not repeat a delivered value to a later listener', () => {
  const emitter = new BufferedEmitter();
  const listener = jest.fn();
  const removeListener = emitter.addListener(() => {});
  emitter.emit('value');
  removeListener();

  emitter.addListener(listener);

  expect(listener).not.toHaveBeenCalled();
});
