import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function DeleteAccountScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
