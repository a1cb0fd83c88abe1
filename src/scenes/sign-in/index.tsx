import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function SignInScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
