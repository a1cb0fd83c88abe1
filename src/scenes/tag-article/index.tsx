import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function TagArticleScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
