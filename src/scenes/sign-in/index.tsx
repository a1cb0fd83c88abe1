import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {TextButton} from 'components/TextButton';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {NameStep} from './NameStep';
import {styles} from './styles';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScene() {
  const viewModel = useSignInViewModel();
  const {step, challenge, member} = viewModel;

  return (
    <Screen
      background={
        <View style={styles.glow}>
          <Gradient name="glow" direction="fromTopRight" />
        </View>
      }>
      <ScreenHeader
        title={translate('signIn.title')}
        backAction={step === 'code' ? 'back' : 'close'}
        onBack={step === 'code' ? viewModel.changeEmail : undefined}
        actions={
          step === 'name' && (
            <TextButton
              label={translate('signIn.name.skip')}
              color="bodyText"
              onPress={viewModel.closePrompt}
            />
          )
        }
      />
      <OfflineBanner detail={translate('signIn.offline')} />
      {step === 'email' && (
        <EmailStep
          initialEmail={viewModel.initialEmail}
          hasSessionExpired={viewModel.hasSessionExpired}
          onSubmit={viewModel.submitEmail}
        />
      )}
      {step === 'code' && challenge && (
        <CodeStep
          key={challenge.expiresAt}
          challenge={challenge}
          onResend={viewModel.requestCode}
          onChangeEmail={viewModel.changeEmail}
          onVerified={viewModel.acceptSession}
        />
      )}
      {step === 'name' && member && (
        <NameStep member={member} onSaved={viewModel.closePrompt} />
      )}
    </Screen>
  );
}
