import {Banner} from 'components/Banner';
import {useIsReconnecting} from 'features/realtime/useIsReconnecting';
import {translate} from 'i18n';

/** Renders nothing while the socket is up, and offline, where `OfflineBanner` applies. */
export function ReconnectingBanner() {
  return useIsReconnecting() ? (
    <Banner
      icon="sync"
      title={translate('scores.reconnecting.title')}
      detail={translate('scores.reconnecting.detail')}
    />
  ) : null;
}
