import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {translate} from 'i18n';
import type {TabParamList, TopicsSection} from 'types/navigation';

const SECTIONS: TopicsSection[] = ['following', 'discover', 'blocked'];

export type TopicsSceneProps = BottomTabScreenProps<TabParamList, 'Topics'>;

/** The section is a route parameter, so that a link to one works while the tab is mounted. */
export function useTopicsViewModel({navigation, route}: TopicsSceneProps) {
  const setSection = (section: TopicsSection) =>
    navigation.setParams({section});
  return {
    section: route.params?.section ?? 'following',
    sectionOptions: SECTIONS.map(value => ({
      value,
      label: translate(`topics.sections.${value}`),
    })),
    setSection,
    openDiscover: () => setSection('discover'),
  };
}
