import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback} from 'react';
import {EmptyState} from 'components/EmptyState';
import {PagedList} from 'components/PagedList';
import {SegmentedControl} from 'components/SegmentedControl';
import type {ModerationItem} from 'data/api/generated/client';
import {MemberActionSheets} from 'features/moderation/MemberActionSheets';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {ForbiddenState} from './ForbiddenState';
import {ItemCard} from './ItemCard';
import {QueueSkeleton} from './QueueSkeleton';
import {styles} from './styles';
import {useModerationQueueViewModel} from './useModerationQueueViewModel';

const LIST_NAMES = ['queue', 'hidden'] as const;
const EMPTY_STATES = {
  queue: {icon: 'shield-check-outline', otherListName: 'hidden'},
  hidden: {icon: 'eye-outline', otherListName: 'queue'},
} as const;

export function QueueContent() {
  const viewModel = useModerationQueueViewModel();
  const {items, listName, setListName, openMemberActions} = viewModel;
  const renderItem = useCallback<ListRenderItem<ModerationItem>>(
    ({item}) => (
      <ItemCard
        item={item}
        listName={listName}
        onOpenMemberActions={openMemberActions}
      />
    ),
    [listName, openMemberActions],
  );

  if (viewModel.isForbidden) {
    return <ForbiddenState />;
  }
  return (
    <>
      <OfflineBanner detail={translate('moderation.offlineDetail')} />
      <SegmentedControl
        options={LIST_NAMES.map(value => ({
          value,
          label: translate(`moderation.lists.${value}`),
        }))}
        value={listName}
        style={styles.tabs}
        onChange={setListName}
      />
      {!items && (
        <QueryFallback query={viewModel.query} skeleton={<QueueSkeleton />} />
      )}
      {items && (
        <PagedList
          key={listName}
          data={items}
          renderItem={renderItem}
          keyExtractor={item => item.targetId}
          getItemType={item => item.targetType}
          refresh={viewModel.refresh}
          pagination={viewModel.pagination}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              isSuccess
              icon={EMPTY_STATES[listName].icon}
              title={translate(`moderation.empty.${listName}.title`)}
              message={translate(`moderation.empty.${listName}.message`)}
              action={{
                label: translate(`moderation.empty.${listName}.action`),
                onPress: () =>
                  setListName(EMPTY_STATES[listName].otherListName),
              }}
            />
          }
        />
      )}
      {viewModel.memberSheets && (
        <MemberActionSheets {...viewModel.memberSheets} />
      )}
    </>
  );
}
