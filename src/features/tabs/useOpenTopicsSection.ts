import {useNavigation} from '@react-navigation/native';
import type {TopicsSection} from 'types/navigation';

/** Returns a function that closes the scenes above the tabs and shows `section` of Topics. */
export function useOpenTopicsSection(section: TopicsSection): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Topics', params: {section}},
      {pop: true},
    );
}
