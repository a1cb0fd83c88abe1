import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormLayout} from 'components/FormLayout';
import {MenuRow} from 'components/MenuRow';
import type {Account} from 'data/api/generated/client';
import {ExportDataRow} from 'features/account/ExportDataRow';
import {FactList} from 'features/account/FactList';
import {MemberCard} from 'features/account/MemberCard';
import {translate} from 'i18n';
import {useDeleteAccountViewModel} from './useDeleteAccountViewModel';

export function DeletionForm({member}: {member: Account}) {
  const viewModel = useDeleteAccountViewModel();
  const {eraseContent} = viewModel;
  const content = eraseContent ? 'erasedContent' : 'keptContent';
  const consequences = [
    {name: 'profile', icon: 'account-remove-outline'},
    {name: 'reputation', icon: 'trophy-broken'},
    {name: content, icon: 'forum-outline'},
  ] as const;

  return (
    <>
      <FormLayout
        error={viewModel.error}
        footer={
          <>
            <MenuRow
              role="checkbox"
              aria-checked={eraseContent}
              icon={eraseContent ? 'checkbox-marked' : 'checkbox-blank-outline'}
              label={translate('account.deletion.eraseContent')}
              isDestructive={eraseContent}
              onPress={viewModel.toggleEraseContent}
            />
            <Button
              variant="danger"
              label={translate('account.deletion.submit')}
              disabled={!viewModel.isOnline}
              onPress={viewModel.openConfirmation}
            />
          </>
        }>
        <MemberCard
          name={member.displayName}
          avatarUrl={member.avatarUrl}
          detail={member.email}
        />
        <FactList
          iconColor="primaryText"
          facts={consequences.map(({name, icon}) => ({
            icon,
            title: translate(`account.deletion.consequences.${name}.title`),
            detail: translate(`account.deletion.consequences.${name}.detail`),
          }))}
        />
        <Card>
          <ExportDataRow />
        </Card>
      </FormLayout>
      <ConfirmSheet
        title={translate('account.deletion.confirm.title')}
        message={translate(`account.deletion.confirm.${content}`)}
        confirmLabel={translate('account.deletion.confirm.submit')}
        cancelLabel={translate('account.deletion.confirm.cancel')}
        isVisible={viewModel.isConfirming}
        isLoading={viewModel.isDeleting}
        onConfirm={viewModel.deleteAccount}
        onClose={viewModel.closeConfirmation}
      />
    </>
  );
}
