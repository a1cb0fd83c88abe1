import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {joinDetails} from 'utils/text';
import {MAIN_TOURS} from './mainTours';

/** "Women’s tour" or "Clay court · Men’s tour". It is empty for a tour or theme. */
export function describeTopic({surface, tourTopicId}: TopicSummary): string {
  return joinDetails([
    surface &&
      translate('topics.court', {
        surface: translate(`topics.surfaces.${surface}`),
      }),
    MAIN_TOURS.find(tour => tour.id === tourTopicId)?.name,
  ]);
}
