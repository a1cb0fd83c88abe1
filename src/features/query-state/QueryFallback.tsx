import type {ReactNode} from 'react';
import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {getErrorMessage, isNotFoundError} from 'data/api/errors';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';

interface QueryFallbackProps extends Pick<EmptyStateProps, 'isCompact'> {
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
  skeleton: ReactNode;
  /** Shown for a 404. */
  notFound?: ReactNode;
}

/** What a view shows while its query has no data: loading, not found, offline or failed. */
export function QueryFallback({
  query,
  skeleton,
  notFound,
  isCompact,
}: QueryFallbackProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const retryAction = {
    label: translate('common.retry'),
    onPress: query.refetch,
  };

  if (query.isFetching || !query.error) {
    return skeleton;
  }
  if (notFound && isNotFoundError(query.error)) {
    return notFound;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={translate('common.offline.title')}
        message={translate('common.offline.message')}
        action={retryAction}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={translate('common.errors.loadTitle')}
      message={getErrorMessage(query.error)}
      action={retryAction}
      isCompact={isCompact}
    />
  );
}
