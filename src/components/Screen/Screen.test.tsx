import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {renderScene} from 'test/renderScene';
import {TAB_BAR_HEIGHT} from 'theme';
import {Screen} from '.';

const BOTTOM_INSET = 34;
const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name) {
  const endCoordinates = {height: KEYBOARD_HEIGHT};
  act(() => DeviceEventEmitter.emit(name, {endCoordinates}));
}

function getContent() {
  return screen.getByTestId('screen-content');
}

test('pads only the bottom inset after the keyboard closes', async () => {
  await renderScene(Screen);
  emitKeyboardEvent('keyboardDidShow');

  emitKeyboardEvent('keyboardDidHide');

  expect(getContent()).toHaveStyle({paddingBottom: BOTTOM_INSET});
});

if (Platform.OS === 'android') {
  test.each([
    [false, BOTTOM_INSET + KEYBOARD_HEIGHT],
    [true, KEYBOARD_HEIGHT - TAB_BAR_HEIGHT],
  ])(
    'avoids a keyboard that is already open, with hasTabBar=%s',
    async (hasTabBar, paddingBottom) => {
      emitKeyboardEvent('keyboardDidShow');

      await renderScene(() => <Screen hasTabBar={hasTabBar} />);

      expect(getContent()).toHaveStyle({paddingBottom});
    },
  );
}
