import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormLayout} from 'components/FormLayout';
import type {Account} from 'data/api/generated/client';
import {DisplayNameField} from 'features/account/DisplayNameField';
import {FactList} from 'features/account/FactList';
import {translate} from 'i18n';
import {PhotoField} from './PhotoField';
import {useEditProfileViewModel} from './useEditProfileViewModel';

export function ProfileForm({member}: {member: Account}) {
  const viewModel = useEditProfileViewModel(member);
  return (
    <>
      <FormLayout
        error={viewModel.formError}
        footer={
          <Button
            label={translate('account.edit.submit')}
            disabled={!viewModel.canSave}
            isLoading={viewModel.isSubmitting}
            onPress={viewModel.saveProfile}
          />
        }>
        <PhotoField
          name={member.displayName}
          photoUrl={viewModel.photoUrl}
          error={viewModel.photoError}
          disabled={viewModel.isSubmitting}
          onPick={viewModel.pickPhoto}
          onRemove={viewModel.removePhoto}
        />
        <DisplayNameField control={viewModel.control} name="displayName" />
        <FactList
          iconColor="mutedText"
          facts={[
            {
              icon: 'lock-outline',
              title: member.email,
              detail: translate('account.edit.emailNote'),
            },
          ]}
        />
      </FormLayout>
      <ConfirmSheet
        title={translate('account.edit.discard.title')}
        message={translate('account.edit.discard.message')}
        confirmLabel={translate('account.edit.discard.confirm')}
        cancelLabel={translate('account.edit.discard.cancel')}
        isVisible={viewModel.isConfirmingDiscard}
        onConfirm={viewModel.discardChanges}
        onClose={viewModel.keepEditing}
      />
    </>
  );
}
