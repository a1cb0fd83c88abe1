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
import {formatRecentTime} from 'utils/dates';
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
  const time =
    hasItems && cacheTime !== null
      ? formatRecentTime(cacheTime, now, timeFormat)
      : undefined;

  if (hasItems && isOnline && hasFailed) {
    return (
      <View style={styles.failureBanner}>
        <View style={styles.failureMessage}>
          <Banner
            icon="alert-circle-outline"
            title={translate('news.home.refreshFailed')}
            detail={time && translate('news.home.updatedAt', {time})}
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
  return (
    <OfflineBanner detail={time && translate('news.home.offline', {time})} />
  );
}
