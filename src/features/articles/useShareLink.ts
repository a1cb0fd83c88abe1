import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import {showToast} from 'utils/toast';

/** Returns a function that opens the share sheet for an article or a web page. */
export function useShareLink(): (link: {title: string; url: string}) => void {
  const {sharing} = useDependencies();
  return ({title, url}) => {
    sharing
      .shareLink(title, url)
      .catch(() => showToast(translate('news.actions.shareFailed')));
  };
}
