import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDependencies} from 'services/DependenciesContext';
import {parseDeepLink} from './parseDeepLink';

/** Opens each link above the current scene. The tabs call it, so Back always has a destination. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const {deepLinks} = useDependencies();

  useEffect(
    () =>
      deepLinks.addListener(url => {
        const route = parseDeepLink(url);
        if (route) {
          navigation.dispatch(StackActions.push(route.name, route.params));
        }
      }),
    [deepLinks, navigation],
  );
}
