import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function OnboardingScene() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
