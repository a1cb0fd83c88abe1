import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function FeedbackScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
