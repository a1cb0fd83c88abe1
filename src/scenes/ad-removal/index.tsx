import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function AdRemovalScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
