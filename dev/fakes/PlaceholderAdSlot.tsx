import {artwork} from 'assets';
import {AdBanner, type AdBannerProps} from 'components/AdBanner';
import type {AdSlotProps} from 'services/adSlot';
import {selectByHash} from 'utils/hash';

type SampleAd = Omit<AdBannerProps, 'onRemoveAds'>;

const SAMPLE_ADS: [SampleAd, ...SampleAd[]] = [
  {
    advertiser: 'Topspin Strings',
    title: 'Restrung overnight, back on court by ten',
    artwork: artwork.indoor.racket,
  },
  {
    advertiser: 'Terra Rossa Camps',
    title: 'A week on clay in the Mallorca sun',
    artwork: artwork.clay.overhead,
  },
  {
    advertiser: 'New Balls Club',
    title: 'Fresh cans at your door every month',
    artwork: artwork.grass.ball,
  },
];

/** Shows how a list looks with ads from invented advertisers. */
export function PlaceholderAdSlot({index, onRemoveAds}: AdSlotProps) {
  const ad = selectByHash(String(index), SAMPLE_ADS);
  return <AdBanner {...ad} onRemoveAds={onRemoveAds} />;
}
