import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function FullCoverageScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
