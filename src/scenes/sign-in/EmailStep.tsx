import {View} from 'react-native';
import {Button} from 'components/Button';
import {FormField} from 'components/FormField';
import {FormLayout} from 'components/FormLayout';
import {FormHeading} from 'components/FormLayout/FormHeading';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {FactList} from 'features/account/FactList';
import {useOpenPublicPage} from 'features/account/useOpenPublicPage';
import {translate} from 'i18n';
import {CourtPicture} from './CourtPicture';
import {styles} from './styles';
import {EMAIL_RULES, useEmailForm, type EmailFormOptions} from './useEmailForm';

const BENEFITS = [
  {name: 'community', icon: 'forum-outline'},
  {name: 'reputation', icon: 'trophy-outline'},
  {name: 'sync', icon: 'star-outline'},
] as const;

interface EmailStepProps extends EmailFormOptions {
  hasSessionExpired: boolean;
}

export function EmailStep({hasSessionExpired, ...options}: EmailStepProps) {
  const {control, formError, isSubmitting, submitEmail} = useEmailForm(options);
  const openPublicPage = useOpenPublicPage();
  const heading = hasSessionExpired ? 'expired' : 'welcome';

  return (
    <FormLayout
      error={formError}
      decoration={<CourtPicture />}
      footer={
        <Button
          label={translate('signIn.email.submit')}
          isLoading={isSubmitting}
          onPress={submitEmail}
        />
      }>
      <FormHeading
        title={translate(`signIn.email.${heading}.title`)}
        message={translate(`signIn.email.${heading}.message`)}
      />
      <FormField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label={translate('signIn.email.label')}
        placeholder={translate('signIn.email.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={isSubmitting ? undefined : submitEmail}
      />
      <View>
        <FactList
          iconColor="highlight"
          facts={BENEFITS.map(({name, icon}) => ({
            icon,
            title: translate(`signIn.benefits.${name}.title`),
            detail: translate(`signIn.benefits.${name}.detail`),
          }))}
        />
        <View style={styles.linkRow}>
          <Text variant="caption" color="mutedText" style={styles.note}>
            {translate('signIn.email.privacyNote')}
          </Text>
          <TextButton
            label={translate('account.pages.privacy')}
            onPress={() => openPublicPage('privacy')}
          />
        </View>
      </View>
    </FormLayout>
  );
}
