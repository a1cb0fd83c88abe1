import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {joinDetails} from 'utils/text';
import {MAIN_TOURS} from './mainTours';

/** "Women’s tour", "Clay · Men’s tour" or "Clay court", or else the topic's type. */
export function describeTopic({
  type,
  surface,
  tourTopicId,
}: TopicSummary): string {
  const surfaceName = surface && translate(`topics.surfaces.${surface}`);
  const tour = MAIN_TOURS.find(({id}) => id === tourTopicId);
  if (tour) {
    return joinDetails([surfaceName, tour.name]);
  }
  return surfaceName
    ? translate('topics.court', {surface: surfaceName})
    : translate(`topics.types.${type}`);
}
