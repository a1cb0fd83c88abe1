import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {FormField} from 'components/FormField';
import {inputLimits} from 'data/api/generated/inputLimits';
import {translate} from 'i18n';
import {validateLength} from 'utils/validation';

const LIMITS = inputLimits.ProfileUpdateRequest.displayName;

export function DisplayNameField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormField<Values>>, 'label'>,
) {
  return (
    <FormField
      label={translate('account.displayName')}
      rules={{validate: value => validateLength(value, LIMITS)}}
      characterLimit={LIMITS.maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      textContentType="nickname"
      enterKeyHint="done"
      {...props}
    />
  );
}
