import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function BrowserScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
