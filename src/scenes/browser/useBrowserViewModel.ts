import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Linking} from 'react-native';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useShareLink} from 'features/articles/useShareLink';
import {translate} from 'i18n';
import type {WebPage, WebViewHandle} from 'services/webView';
import type {RootStackParamList} from 'types/navigation';
import {showToast} from 'utils/toast';
import {getDisplayHost, isWebUrl} from 'utils/urls';
import {useHardwareBack} from 'utils/useHardwareBack';

/** A page is readable long before its advertisements finish loading. */
const READABLE_PROGRESS = 0.5;

type LoadStatus = 'loading' | 'readable' | 'failed';

export function useBrowserViewModel({
  url,
  title,
}: RootStackParamList['Browser']) {
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const shareLink = useShareLink();
  const webViewRef = useRef<WebViewHandle>(null);
  const [sourceUrl, setSourceUrl] = useState(url);
  const [page, setPage] = useState<WebPage>({url, title, canGoBack: false});
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [progress, setProgress] = useState(0);

  const canGoBack = page.canGoBack && status === 'readable';
  const goBack = useCallback(() => webViewRef.current?.goBack(), []);
  useHardwareBack(isFocused && canGoBack, goBack);

  function reloadPage(): void {
    setSourceUrl(page.url);
    setProgress(0);
    setStatus('loading');
  }

  const reloadFailedPage = useEffectEvent(() => {
    if (status === 'failed') {
      reloadPage();
    }
  });

  useEffect(() => {
    if (isOnline) {
      reloadFailedPage();
    }
  }, [isOnline]);

  function handleProgress(value: number): void {
    setProgress(value);
    if (value >= READABLE_PROGRESS) {
      setStatus(current => (current === 'loading' ? 'readable' : current));
    }
  }

  function handleNavigation(nextPage: WebPage): void {
    if (isWebUrl(nextPage.url)) {
      setPage({...nextPage, title: nextPage.title || title});
    }
  }

  async function openExternally(): Promise<void> {
    try {
      await Linking.openURL(page.url);
    } catch {
      showToast(translate('news.browser.openFailed'));
    }
  }

  return {
    hasFailed: status === 'failed' || (status === 'loading' && !isOnline),
    isLoading: status === 'loading',
    progress,
    webView: {
      ref: webViewRef,
      url: sourceUrl,
      title,
      onProgress: handleProgress,
      onNavigate: handleNavigation,
      onError: () => setStatus('failed'),
    },
    pageError: {
      url: page.url,
      isOnline,
      onRetry: reloadPage,
      onOpenExternally: openExternally,
    },
    toolbar: {
      host: getDisplayHost(page.url),
      canGoBack,
      onGoBack: goBack,
      onShare: () => shareLink(page),
      onOpenExternally: openExternally,
    },
  };
}
