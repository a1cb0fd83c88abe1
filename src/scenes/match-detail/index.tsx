import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function MatchDetailScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
