import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Screen} from 'components/Screen';
import {NotificationsStep} from './NotificationsStep';
import {styles} from './styles';
import {TopicsStep} from './TopicsStep';
import {useOnboardingViewModel} from './useOnboardingViewModel';

export function OnboardingScene() {
  const viewModel = useOnboardingViewModel();
  return (
    <Screen
      background={
        <View style={styles.background}>
          <View style={styles.glow}>
            <Gradient name="glow" direction="fromCenter" />
          </View>
        </View>
      }>
      {viewModel.step === 'topics' ? (
        <TopicsStep onContinue={viewModel.showNotificationsStep} />
      ) : (
        <NotificationsStep
          isRequesting={viewModel.isRequestingPermission}
          onAllow={viewModel.allowNotifications}
          onSkip={viewModel.finishOnboarding}
          onBack={viewModel.showTopicsStep}
        />
      )}
    </Screen>
  );
}
