import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function TopicDetailScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
