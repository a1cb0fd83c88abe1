import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function EditProfileScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
