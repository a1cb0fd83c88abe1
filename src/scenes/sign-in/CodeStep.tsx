import {View} from 'react-native';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {FormLayout} from 'components/FormLayout';
import {FormHeading} from 'components/FormLayout/FormHeading';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {FactList} from 'features/account/FactList';
import {translate} from 'i18n';
import {CodeInput} from './CodeInput';
import {CourtPicture} from './CourtPicture';
import {styles} from './styles';
import {useCodeForm, type CodeFormOptions} from './useCodeForm';

interface CodeStepProps extends CodeFormOptions {
  onChangeEmail: () => void;
}

export function CodeStep({onChangeEmail, ...options}: CodeStepProps) {
  const form = useCodeForm(options);

  return (
    <FormLayout
      decoration={<CourtPicture />}
      footer={
        form.isExpired ? (
          <Button
            label={form.resendLabel}
            disabled={!form.canResend}
            isLoading={form.isPending}
            onPress={form.resendCode}
          />
        ) : (
          <Button
            label={translate('signIn.code.submit')}
            isLoading={form.isPending}
            onPress={form.submitCode}
          />
        )
      }>
      <FormHeading
        title={translate('signIn.code.title')}
        message={translate('signIn.code.message')}>
        <Text variant="subheading">{options.challenge.email}</Text>
      </FormHeading>
      <View style={styles.codeField}>
        <CodeInput
          code={form.code}
          hasError={form.error !== undefined}
          isDisabled={form.isExpired}
          onChangeText={form.changeCode}
        />
        <FieldError message={form.error} />
        <View style={styles.linkRow}>
          <TextButton
            label={translate('signIn.code.changeEmail')}
            onPress={onChangeEmail}
          />
          {!form.isExpired && (
            <TextButton
              label={form.resendLabel}
              color={form.canResend ? 'primaryText' : 'text'}
              disabled={!form.canResend || form.isPending}
              onPress={form.resendCode}
            />
          )}
        </View>
        <FactList
          iconColor="mutedText"
          facts={[
            {
              icon: 'email-search-outline',
              title: translate('signIn.code.help.title'),
              detail: translate('signIn.code.help.detail'),
            },
          ]}
        />
      </View>
    </FormLayout>
  );
}
