import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';

function createTour(id: string, name: string): TopicSummary {
  return {id, type: 'tour', name, shortName: name, country: null};
}

/** Topic ids never change, so the app knows these two without a request. */
export const MAIN_TOURS = [
  createTour('mens-tour', translate('topics.tours.men')),
  createTour('womens-tour', translate('topics.tours.women')),
];
