import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function SettingsScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
