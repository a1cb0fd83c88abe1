import {registerRootComponent} from 'expo';
import {useState} from 'react';
import {createAppStore, stopAppStore, type AppStore} from 'data/redux/store';
import type {AppDependencies} from 'services/dependencies';
import {App, type AppProps} from './App';

/**
 * Creates the dependencies and the store at each mount. On Android, one JavaScript runtime serves
 * the widget and any number of activities in turn, each with its own launch URL.
 */
export function registerApp(createDependencies: () => AppDependencies): void {
  let activeStore: AppStore | undefined;

  function createAppProps(): AppProps {
    if (activeStore) {
      stopAppStore(activeStore);
    }
    const dependencies = createDependencies();
    activeStore = createAppStore(dependencies);
    return {dependencies, ...activeStore};
  }

  function Root() {
    const [props] = useState(createAppProps);
    return <App {...props} />;
  }

  registerRootComponent(Root);
}
