import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function ModerationQueueScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
