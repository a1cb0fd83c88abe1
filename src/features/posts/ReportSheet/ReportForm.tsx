import {HttpStatusCode} from 'axios';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {isRequestError} from 'data/api/errors';
import {setRequestError} from 'data/api/formErrors';
import type {TargetRequest} from 'data/api/generated/client';
import {useCreateReportMutation} from 'data/api/postsApi';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import {styles} from './styles';

const REASON_NAMES = [
  'spam',
  'abuse',
  'hate',
  'explicit',
  'impersonation',
  'other',
] as const;

/** Sending the form again cannot succeed after these responses. */
const FINAL_STATUSES: (number | null)[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.NotFound,
  HttpStatusCode.Conflict,
];

interface ReportFormProps {
  title: string;
  target: TargetRequest;
  onClose: () => void;
}

export function ReportForm({title, target, onClose}: ReportFormProps) {
  const [createReport] = useCreateReportMutation();
  const form = useForm({defaultValues: {reason: ''}});
  const {errors, isSubmitting} = form.formState;
  const {field} = useController({
    control: form.control,
    name: 'reason',
    rules: {required: translate('community.report.reasonRequired')},
  });

  const sendReport = form.handleSubmit(async ({reason}) => {
    const {error} = await createReport({
      createReportRequest: {...target, reason},
    });
    if (!error) {
      onClose();
      showToast(translate('community.report.sent'));
    } else if (isRequestError(error) && FINAL_STATUSES.includes(error.status)) {
      onClose();
      showToast(error.message);
    } else {
      setRequestError(form, error);
    }
  });

  return (
    <View style={styles.form}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="bodySmall" color="mutedText">
        {translate('community.report.message')}
      </Text>
      <View role="radiogroup">
        {REASON_NAMES.map(name => {
          const reason = translate(`community.report.reasons.${name}`);
          const isSelected = reason === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={reason}
              aria-checked={isSelected}
              style={styles.reason}
              onPress={() => field.onChange(reason)}>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primaryText' : 'mutedText'}
              />
              <Text variant="subheading" style={styles.reasonText}>
                {reason}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={(errors.reason ?? errors.root)?.message} />
      <Button
        label={translate('community.report.send')}
        isLoading={isSubmitting}
        onPress={sendReport}
      />
    </View>
  );
}
