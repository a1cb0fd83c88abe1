import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';

/** Returns the name of this phone's store, for use inside a sentence. */
export function useStoreName(): string {
  const {billing} = useDependencies();
  return translate(`ads.storeNames.${billing.store}`);
}
