import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

export function NoResultsState({onClearSearch}: {onClearSearch: () => void}) {
  return (
    <EmptyState
      icon="magnify"
      title={translate('search.noResults.title')}
      message={translate('search.noResults.message')}
      action={{
        label: translate('search.noResults.action'),
        onPress: onClearSearch,
      }}
    />
  );
}
