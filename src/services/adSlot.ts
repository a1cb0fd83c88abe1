import type {ComponentType} from 'react';

export interface AdSlotProps {
  /** The slot's position among the ads of its list. */
  index: number;
  onRemoveAds(): void;
}

/** Draws one ad, labelled as such. */
export type AdSlotComponent = ComponentType<AdSlotProps>;
