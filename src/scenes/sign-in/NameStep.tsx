import {Button} from 'components/Button';
import {FormLayout} from 'components/FormLayout';
import {FormHeading} from 'components/FormLayout/FormHeading';
import type {Account} from 'data/api/generated/client';
import {DisplayNameField} from 'features/account/DisplayNameField';
import {MemberCard} from 'features/account/MemberCard';
import {translate} from 'i18n';
import {CourtPicture} from './CourtPicture';
import {useNameForm} from './useNameForm';

interface NameStepProps {
  member: Account;
  onSaved: () => void;
}

export function NameStep({member, onSaved}: NameStepProps) {
  const {control, displayName, formError, isSubmitting, submitName} =
    useNameForm(onSaved);

  return (
    <FormLayout
      error={formError}
      decoration={<CourtPicture />}
      footer={
        <Button
          label={translate('signIn.name.submit')}
          isLoading={isSubmitting}
          onPress={submitName}
        />
      }>
      <FormHeading
        title={translate('signIn.name.title')}
        message={translate('signIn.name.message')}
      />
      <DisplayNameField
        control={control}
        name="displayName"
        autoFocus
        onSubmitEditing={isSubmitting ? undefined : submitName}
      />
      <MemberCard
        name={displayName || member.displayName}
        avatarUrl={member.avatarUrl}
        detail={translate('signIn.name.previewDetail')}
      />
    </FormLayout>
  );
}
