import {artwork} from 'assets';
import {AdBanner} from 'components/AdBanner';
import {translate} from 'i18n';
import type {AdSlotProps} from '../adSlot';

/** The app has no ad vendor, so its release build advertises its own ad removal. */
export function AdRemovalAdSlot({onRemoveAds}: AdSlotProps) {
  return (
    <AdBanner
      advertiser={translate('common.appName')}
      title={translate('ads.adRemovalTitle')}
      artwork={artwork.indoor.stadium}
      onRemoveAds={onRemoveAds}
    />
  );
}
