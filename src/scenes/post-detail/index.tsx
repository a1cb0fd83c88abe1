import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function PostDetailScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
