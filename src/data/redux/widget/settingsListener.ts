import {shallowEqual} from 'react-redux';
import {buildContentFilterHeaders} from 'data/api/contentFilterHeaders';
import type {WidgetSettings} from 'services/widget/homeWidget';
import {completeStartup} from '../startup';
import type {AppThunk, RootState, StartListening} from '../types';

function buildWidgetSettings(
  {preferences, settings}: RootState,
  apiBaseUrl: string,
): WidgetSettings {
  return {
    url: `${apiBaseUrl}/widget?spoilerFree=${settings.isSpoilerFree}`,
    headers: buildContentFilterHeaders(preferences),
    // Follows are omitted: a response that predates a follow is outdated, but safe to show.
    snapshotKey: JSON.stringify([
      settings.isSpoilerFree,
      preferences.blockedTopicIds,
      preferences.blockedSourceIds,
    ]),
    timeZone: settings.locationLocale?.timeZone ?? null,
  };
}

function updateWidgets(): AppThunk<Promise<void>> {
  return (_dispatch, getState, {apiBaseUrl, homeWidget}) =>
    homeWidget.saveSettings(buildWidgetSettings(getState(), apiBaseUrl));
}

function selectWidgetInputs({preferences, settings}: RootState): unknown[] {
  return [
    preferences.followedTopicIds,
    preferences.blockedTopicIds,
    preferences.blockedSourceIds,
    settings.isSpoilerFree,
    settings.locationLocale?.timeZone,
  ];
}

/** Leaving the app counts, so that the home screen shows the score that the user has just seen. */
function shouldUpdateWidgets(state: RootState, previous: RootState): boolean {
  return (
    !shallowEqual(selectWidgetInputs(state), selectWidgetInputs(previous)) ||
    (!state.device.isForeground && previous.device.isForeground) ||
    (state.device.isOnline && !previous.device.isOnline)
  );
}

/** Passes follows, blocks, spoiler-free mode and the time zone to the home-screen widgets. */
export function addWidgetSettingsListener(
  startListening: StartListening,
): void {
  // Before startup the store lacks the persisted blocks, so it must not reach the widgets.
  startListening({
    actionCreator: completeStartup,
    effect: (_startupAction, {dispatch}) => {
      startListening({
        predicate: (_action, state, previousState) =>
          shouldUpdateWidgets(state, previousState),
        effect: () => dispatch(updateWidgets()),
      });
      return dispatch(updateWidgets());
    },
  });
}
