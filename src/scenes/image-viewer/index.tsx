import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function ImageViewerScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
