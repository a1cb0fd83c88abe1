import {translate, type TranslationKey} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {joinDetails} from 'utils/text';

const TOUR_NAME_KEYS: Record<string, TranslationKey> = {
  'mens-tour': 'topics.tours.men',
  'womens-tour': 'topics.tours.women',
};

/** "Women’s tour" or "Clay · Men’s tour", or else the topic's type. */
export function describeTopic({
  type,
  surface,
  tourTopicId,
}: TopicSummary): string {
  const tourNameKey = TOUR_NAME_KEYS[tourTopicId ?? ''];
  const details = joinDetails([
    surface && translate(`topics.surfaces.${surface}`),
    tourNameKey && translate(tourNameKey),
  ]);
  return details || translate(`topics.types.${type}`);
}
