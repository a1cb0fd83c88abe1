import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function ProfileScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
