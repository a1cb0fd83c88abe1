import {screen} from '@testing-library/react-native';
import {Chip} from 'components/Chip';
import {editPreferences} from 'data/redux/preferences/slice';
import {renderScene} from 'test/renderScene';
import {useNotificationToggles} from './useNotificationToggles';

function ResultToggle() {
  const {toggles, setToggle} = useNotificationToggles();
  return (
    <Chip
      role="checkbox"
      label="Results"
      isSelected={toggles.matchResult}
      onPress={() => setToggle('matchResult', !toggles.matchResult)}
    />
  );
}

test('turning a toggle on asks for the permission', async () => {
  const {user, dependencies} = await renderScene(ResultToggle);

  await user.press(screen.getByRole('checkbox'));

  expect(await dependencies.pushRegistrar.hasPermission()).toBe(true);
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a toggle from another phone is off without the permission', async () => {
  const actions = [
    editPreferences({type: 'setNotify', notify: {matchResult: true}}),
  ];

  await renderScene(ResultToggle, {actions});

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a denied permission offers the system settings', async () => {
  const {user, dependencies} = await renderScene(ResultToggle);
  await dependencies.pushRegistrar.setPermission('denied');
  const openSettings = jest.spyOn(dependencies.pushRegistrar, 'openSettings');

  await user.press(screen.getByRole('checkbox'));
  await user.press(await screen.findByRole('button', {name: 'Settings'}));

  expect(openSettings).toHaveBeenCalled();
});
