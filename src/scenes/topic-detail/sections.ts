import type {EmptyStateProps} from 'components/EmptyState';
import type {IconName} from 'components/Icon';
import type {TopicType} from 'data/api/generated/client';
import {translate} from 'i18n';

export type TopicSection = 'overview' | 'news' | 'matches' | 'draw' | 'videos';

export interface SectionProps {
  topicId: string;
  onSelectSection: (section: TopicSection) => void;
}

/** A page opens at its first section. */
export const SECTIONS_BY_TOPIC_TYPE: Record<
  TopicType,
  [TopicSection, ...TopicSection[]]
> = {
  player: ['overview', 'matches', 'news', 'videos'],
  tournament: ['news', 'matches', 'draw', 'videos'],
  tour: ['news', 'videos'],
  theme: ['news', 'videos'],
};

const ICONS: Record<TopicSection, IconName> = {
  overview: 'tennis',
  news: 'newspaper-variant-outline',
  matches: 'scoreboard-outline',
  draw: 'tournament',
  videos: 'play-circle-outline',
};

export function buildEmptyState(
  section: TopicSection,
  action: 'refresh' | 'readNews',
  onPress: () => void,
): EmptyStateProps {
  return {
    icon: ICONS[section],
    title: translate(`topicDetail.empty.${section}.title`),
    message: translate(`topicDetail.empty.${section}.message`),
    action: {label: translate(`topicDetail.${action}`), onPress},
  };
}
