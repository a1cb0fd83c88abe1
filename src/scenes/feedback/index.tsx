import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {FormField} from 'components/FormField';
import {FormLayout} from 'components/FormLayout';
import {FormHeading} from 'components/FormLayout/FormHeading';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Text} from 'components/Text';
import {inputLimits} from 'data/api/generated/inputLimits';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {validateLength} from 'utils/validation';
import {ScreenshotField} from './ScreenshotField';
import {styles} from './styles';
import {useFeedbackViewModel} from './useFeedbackViewModel';

const MESSAGE_LIMITS = inputLimits.FeedbackRequest.message;

export function FeedbackScene({navigation}: SceneProps<'Feedback'>) {
  const viewModel = useFeedbackViewModel();
  const {isSubmitting} = viewModel;
  const header = <ScreenHeader title={translate('settings.feedback.title')} />;

  if (viewModel.isSent) {
    return (
      <Screen>
        {header}
        <EmptyState
          isSuccess
          icon="check-bold"
          title={translate('settings.feedback.sent.title')}
          message={translate('settings.feedback.sent.message')}
          action={{
            label: translate('settings.feedback.sent.action'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      <OfflineBanner detail={translate('settings.feedback.offline')} />
      <FormLayout
        error={viewModel.formError}
        footer={
          <Button
            label={translate('settings.feedback.submit')}
            disabled={!viewModel.isOnline}
            isLoading={isSubmitting}
            onPress={viewModel.submitFeedback}
          />
        }>
        <FormHeading
          title={translate('settings.feedback.heading')}
          message={translate('settings.feedback.intro')}
        />
        <FormField
          control={viewModel.control}
          name="message"
          rules={{
            validate: text => validateLength(text, MESSAGE_LIMITS),
            onChange: event => viewModel.saveMessage(event.target.value),
          }}
          label={translate('settings.feedback.message')}
          placeholder={translate('settings.feedback.placeholder')}
          characterLimit={MESSAGE_LIMITS.maxLength}
          multiline
          readOnly={isSubmitting}
          style={styles.message}
        />
        <ScreenshotField
          {...viewModel.screenshot}
          isSubmitting={isSubmitting}
        />
        <Text variant="caption" color="mutedText">
          {viewModel.note}
        </Text>
      </FormLayout>
    </Screen>
  );
}
