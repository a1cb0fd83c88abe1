import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import type {RootStackParamList} from 'types/navigation';
import {BrowserToolbar} from './BrowserToolbar';
import {PageSkeleton} from './PageSkeleton';
import {styles} from './styles';
import {useBrowserViewModel} from './useBrowserViewModel';

export function BrowserContent(params: RootStackParamList['Browser']) {
  const {WebView} = useDependencies();
  const {
    hasFailed,
    isLoading,
    isOnline,
    progress,
    webView,
    toolbar,
    reloadPage,
  } = useBrowserViewModel(params);

  return (
    <>
      {hasFailed ? (
        <EmptyState
          icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
          title={translate(
            isOnline ? 'news.browser.errorTitle' : 'common.offline.title',
          )}
          message={translate(
            isOnline ? 'news.browser.errorMessage' : 'common.offline.message',
          )}
          action={{label: translate('common.retry'), onPress: reloadPage}}
        />
      ) : (
        <View style={styles.page}>
          <WebView {...webView} />
          {isLoading && <PageSkeleton />}
          {progress < 1 && (
            <View style={[styles.progressBar, {width: `${progress * 100}%`}]} />
          )}
        </View>
      )}
      <BrowserToolbar {...toolbar} />
    </>
  );
}
