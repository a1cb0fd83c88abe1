import {Banner} from 'components/Banner';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';

/** Renders nothing while the phone is online. */
export function OfflineBanner({detail}: {detail?: string}) {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      icon="cloud-off-outline"
      title={translate('common.offline.banner')}
      detail={detail}
    />
  );
}
