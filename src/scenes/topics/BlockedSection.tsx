import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import {RowList} from './RowList';
import {useBlockedRows} from './useSectionRows';

export function BlockedSection({onDiscover}: {onDiscover: () => void}) {
  const {rows, isLoading, isEmpty} = useBlockedRows();
  if (isLoading) {
    return <AvatarRowsSkeleton />;
  }
  return (
    <RowList
      data={rows}
      ListEmptyComponent={
        isEmpty ? (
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
