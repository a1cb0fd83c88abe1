import {View} from 'react-native';
import {useDependencies} from 'services/DependenciesContext';
import type {RootStackParamList} from 'types/navigation';
import {BrowserToolbar} from './BrowserToolbar';
import {PageError} from './PageError';
import {PageSkeleton} from './PageSkeleton';
import {styles} from './styles';
import {useBrowserViewModel} from './useBrowserViewModel';

export function BrowserContent(params: RootStackParamList['Browser']) {
  const {WebView} = useDependencies();
  const {hasFailed, isLoading, progress, webView, pageError, toolbar} =
    useBrowserViewModel(params);

  return (
    <>
      {hasFailed ? (
        <PageError {...pageError} />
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
