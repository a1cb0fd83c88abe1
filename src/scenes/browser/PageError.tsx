import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

const INSECURE_URL_PATTERN = /^http:/i;

interface PageErrorProps {
  url: string;
  isOnline: boolean;
  onRetry: () => void;
  onOpenExternally: () => void;
}

export function PageError({
  url,
  isOnline,
  onRetry,
  onOpenExternally,
}: PageErrorProps) {
  // A release build refuses HTTP, so a retry would fail again.
  if (isOnline && INSECURE_URL_PATTERN.test(url)) {
    return (
      <EmptyState
        icon="open-in-new"
        title={translate('news.browser.insecureTitle')}
        message={translate('news.browser.insecureMessage')}
        action={{
          label: translate('news.browser.openExternally'),
          onPress: onOpenExternally,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={translate(
        isOnline ? 'news.browser.errorTitle' : 'common.offline.title',
      )}
      message={translate(
        isOnline ? 'news.browser.errorMessage' : 'common.offline.message',
      )}
      action={{label: translate('common.retry'), onPress: onRetry}}
    />
  );
}
