import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function ArticleScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
