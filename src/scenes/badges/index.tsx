import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function BadgesScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
