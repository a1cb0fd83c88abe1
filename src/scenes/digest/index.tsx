import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function DigestScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
