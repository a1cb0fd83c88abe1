import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {EmptyState} from 'components/EmptyState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {RowList} from './RowList';
import {useBlockedRows} from './useBlockedRows';

export function BlockedSection({onDiscover}: {onDiscover: () => void}) {
  const {rows, isLoading, unloadedMembersQuery} = useBlockedRows();
  if (isLoading) {
    return <AvatarRowsSkeleton />;
  }
  return (
    <RowList
      data={rows}
      hasMoreButtons={false}
      ListFooterComponent={
        unloadedMembersQuery && (
          <QueryFallback
            query={unloadedMembersQuery}
            skeleton={<AvatarRowsSkeleton rowCount={2} />}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="cancel"
          title={translate('topics.emptyBlocked.title')}
          message={translate('topics.emptyBlocked.message')}
          action={{
            label: translate('topics.emptyBlocked.action'),
            onPress: onDiscover,
          }}
        />
      }
    />
  );
}
