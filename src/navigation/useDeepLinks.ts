import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDependencies} from 'services/DependenciesContext';
import {parseDeepLink} from './parseDeepLink';

/** Opens each link above the current scene. The tabs call it, so Back always has a destination. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const {deepLinks, pushRegistrar} = useDependencies();

  const openLink = useCallback(
    (url: string) => {
      const route = parseDeepLink(url);
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    },
    [navigation],
  );

  useEffect(() => deepLinks.addListener(openLink), [deepLinks, openLink]);
  useEffect(
    () => pushRegistrar.addTapListener(openLink),
    [pushRegistrar, openLink],
  );
}
