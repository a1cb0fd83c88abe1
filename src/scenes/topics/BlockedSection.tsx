import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {EmptyState} from 'components/EmptyState';
import {BlockedMembers} from 'features/member-blocks/BlockedMembers';
import {useBlockedMembers} from 'features/member-blocks/useBlockedMembers';
import {translate} from 'i18n';
import {RowList} from './RowList';
import {useBlockedRows} from './useBlockedRows';

export function BlockedSection({onDiscover}: {onDiscover: () => void}) {
  const {rows, isLoading} = useBlockedRows();
  const {members} = useBlockedMembers();
  if (isLoading) {
    return <AvatarRowsSkeleton />;
  }
  return (
    <RowList
      data={rows}
      hasMoreButtons={false}
      ListFooterComponent={BlockedMembers}
      ListEmptyComponent={
        members?.length === 0 ? (
          <EmptyState
            icon="cancel"
            title={translate('topics.emptyBlocked.title')}
            message={translate('topics.emptyBlocked.message')}
            action={{
              label: translate('topics.emptyBlocked.action'),
              onPress: onDiscover,
            }}
          />
        ) : null
      }
    />
  );
}
