import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function PostEditorScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
