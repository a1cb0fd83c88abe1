import type {ReactNode} from 'react';
import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {useListSourcesQuery} from 'data/api/sourcesApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectBlocks} from 'data/redux/preferences/blocks';
import {useOpenTopicsSection} from 'features/tabs/useOpenTopicsSection';
import {translate} from 'i18n';

/** Links to the blocked list if every active source is blocked, and otherwise shows `emptyState`. */
export function FeedEmptyState({
  skeleton,
  ...emptyState
}: EmptyStateProps & {skeleton: ReactNode}) {
  const openBlockedList = useOpenTopicsSection('blocked');
  const {sourceIds: blockedIds} = useAppSelector(selectBlocks);
  const {currentData: sources, isLoading} = useListSourcesQuery(undefined, {
    skip: blockedIds.size === 0,
  });

  if (isLoading) {
    return skeleton;
  }
  if (sources?.items.every(({id, active}) => !active || blockedIds.has(id))) {
    return (
      <EmptyState
        icon="tennis"
        title={translate('news.blocking.allTitle')}
        message={translate('news.blocking.allMessage')}
        action={{
          label: translate('news.blocking.review'),
          onPress: openBlockedList,
        }}
      />
    );
  }
  return <EmptyState {...emptyState} />;
}
