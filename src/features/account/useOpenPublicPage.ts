import {useNavigation} from '@react-navigation/native';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';

/** The path of a page that the server renders. */
type PublicPage = 'privacy' | 'rules' | 'contact';

export function useOpenPublicPage(): (page: PublicPage) => void {
  const navigation = useNavigation();
  const {apiBaseUrl} = useDependencies();
  return page =>
    navigation.navigate('Browser', {
      url: `${apiBaseUrl}/${page}`,
      title: translate(`account.pages.${page}`),
    });
}
