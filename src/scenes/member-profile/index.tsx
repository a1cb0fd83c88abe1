import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function MemberProfileScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
