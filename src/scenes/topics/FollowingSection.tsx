import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import {RowList} from './RowList';
import {useFollowingRows} from './useFollowingRows';

export function FollowingSection({onDiscover}: {onDiscover: () => void}) {
  const {rows, isLoading, isEmpty} = useFollowingRows();
  if (isLoading) {
    return <AvatarRowsSkeleton />;
  }
  return (
    <RowList
      data={rows}
      ListHeaderComponent={
        isEmpty ? (
          <EmptyState
            icon="star-outline"
            title={translate('topics.emptyFollowing.title')}
            message={translate('topics.emptyFollowing.message')}
            action={{
              label: translate('topics.emptyFollowing.action'),
              onPress: onDiscover,
            }}
          />
        ) : null
      }
    />
  );
}
