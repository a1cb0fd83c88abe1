import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from 'types/subscription';
import type {createPreviewDependencies} from '../dependencies';
import {DeviceControls} from './DeviceControls';
import {NotificationList} from './NotificationList';
import {SignInDetails} from './SignInDetails';
import {StoreControls} from './StoreControls';
import {WidgetPreview} from './WidgetPreview';
import './panel.css';

const wideWindowQuery = window.matchMedia('(min-width: 1100px)');

function subscribeToWidth(listener: () => void): Unsubscribe {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

interface DevPanelProps {
  dependencies: ReturnType<typeof createPreviewDependencies>;
}

/** Shows what happens outside the app. In a narrow window it is unmounted, so it does not poll. */
export function DevPanel({dependencies}: DevPanelProps) {
  const {billing, deepLinks, deviceInfo, homeWidget, pushRegistrar} =
    dependencies;
  const isVisible = useSyncExternalStore(
    subscribeToWidth,
    () => wideWindowQuery.matches,
  );

  return (
    isVisible && (
      <>
        <section id="controls" aria-label="Development controls">
          <SignInDetails />
          <StoreControls billing={billing} />
          <DeviceControls pushRegistrar={pushRegistrar} />
        </section>
        <section id="home-screen" aria-label="Home screen">
          <NotificationList pushRegistrar={pushRegistrar} />
          <WidgetPreview
            homeWidget={homeWidget}
            timeFormat={deviceInfo.getLocale()}
            onOpenLink={url => deepLinks.emit(url)}
          />
        </section>
      </>
    )
  );
}
