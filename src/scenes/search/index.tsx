import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function SearchScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
