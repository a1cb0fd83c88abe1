import {useSyncExternalStore} from 'react';
import {useDependencies} from 'services/DependenciesContext';

/** True while the socket is down although the phone is online and the app is in the foreground. */
export function useIsReconnecting(): boolean {
  const {realtimeClient} = useDependencies();
  return useSyncExternalStore(
    realtimeClient.addStatusListener,
    realtimeClient.isReconnecting,
  );
}
