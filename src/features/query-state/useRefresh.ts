import {useState} from 'react';
import {translate} from 'i18n';
import type {RefreshState} from 'types/list';
import {showToast} from 'utils/toast';

/** Pull to refresh. A background refetch shows no spinner, and a failure keeps the content. */
export function useRefresh(
  refetch: () => PromiseLike<{error?: unknown}>,
): RefreshState {
  const [isRefreshing, setRefreshing] = useState(false);

  async function refreshContent() {
    setRefreshing(true);
    const {error} = await refetch();
    setRefreshing(false);
    if (error) {
      showToast(translate('common.errors.refresh'));
    }
  }

  return {isRefreshing, onRefresh: refreshContent};
}
