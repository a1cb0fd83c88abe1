import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {TextButton} from 'components/TextButton';
import {selectArticleCacheTime} from 'data/redux/articleCache/slice';
import {selectIsOnline} from 'data/redux/device/slice';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import {formatCacheTime} from './formatCacheTime';
import {styles} from './styles';

interface CacheBannerProps {
  hasItems: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** States the age of the stories while the phone is offline or the server does not answer. */
export function CacheBanner({hasItems, hasFailed, onRetry}: CacheBannerProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const cacheTime = useAppSelector(selectArticleCacheTime);
  const timeFormat = useAppSelector(selectTimeFormat);
  const now = useServerTime();

  if (!hasItems || cacheTime === null) {
    return <OfflineBanner />;
  }
  const time = formatCacheTime(cacheTime, now, timeFormat);
  if (isOnline && hasFailed) {
    return (
      <View style={styles.failureBanner}>
        <View style={styles.failureMessage}>
          <Banner
            icon="alert-circle-outline"
            title={translate('news.home.refreshFailed')}
            detail={translate('news.home.updatedAt', {time})}
          />
        </View>
        <TextButton
          color="text"
          label={translate('common.retry')}
          onPress={onRetry}
        />
      </View>
    );
  }
  return <OfflineBanner detail={translate('news.home.offline', {time})} />;
}
