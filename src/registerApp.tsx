import {registerRootComponent} from 'expo';
import {useState} from 'react';
import type {AppDependencies} from 'services/dependencies';
import {App} from './App';

/**
 * Creates the dependencies at each mount. On Android, JavaScript also runs with no activity, for
 * the widget, and each later activity has its own launch URL.
 */
export function registerApp(createDependencies: () => AppDependencies): void {
  function Root() {
    const [dependencies] = useState(createDependencies);
    return <App dependencies={dependencies} />;
  }

  registerRootComponent(Root);
}
