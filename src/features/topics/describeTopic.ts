import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {joinDetails} from 'utils/text';
import {MAIN_TOURS} from './mainTours';

/** "Women’s tour" or "Clay court · Men’s tour", or else the topic's type. */
export function describeTopic({
  type,
  surface,
  tourTopicId,
}: TopicSummary): string {
  const details = joinDetails([
    surface &&
      translate('topics.court', {
        surface: translate(`topics.surfaces.${surface}`),
      }),
    MAIN_TOURS.find(tour => tour.id === tourTopicId)?.name,
  ]);
  return details || translate(`topics.types.${type}`);
}
