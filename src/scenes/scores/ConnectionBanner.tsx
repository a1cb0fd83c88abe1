import {Banner} from 'components/Banner';
import {selectIsOnline} from 'data/redux/device/slice';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {useIsReconnecting} from 'features/realtime/useIsReconnecting';
import {translate} from 'i18n';
import {formatTimeAgo} from 'utils/dates';

interface ConnectionBannerProps {
  hasFailed: boolean;
  updatedAt: number | undefined;
}

/** Names the one reason, if any, why the scores on screen may be out of date. */
export function ConnectionBanner({
  hasFailed,
  updatedAt,
}: ConnectionBannerProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const isReconnecting = useIsReconnecting();
  const now = useServerTime();
  const detail = updatedAt
    ? translate('scores.outdated.detail', {
        timeAgo: formatTimeAgo(updatedAt, now),
      })
    : undefined;

  const isConnected = isOnline && !isReconnecting;
  return (
    <>
      <OfflineBanner detail={detail} />
      <ReconnectingBanner />
      {isConnected && hasFailed && (
        <Banner
          icon="alert-circle-outline"
          title={translate('scores.outdated.title')}
          detail={detail}
        />
      )}
    </>
  );
}
