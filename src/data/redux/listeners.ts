import {addArticleCacheListeners} from './articleCache/listeners';
import {addRealtimeListener} from './device/realtimeListener';
import {addNewBadgeListener} from './newBadges/listener';
import {addPostCacheListeners} from './postCache/listeners';
import {addContentRefetchListener} from './preferences/refetchListener';
import {addPreferenceSyncListeners} from './preferenceSync/listeners';
import {addVerificationListeners} from './purchase/verificationListeners';
import {addPermissionListener} from './push/permission';
import {addRegistrationListener} from './push/registrationListener';
import {addScoreCacheListeners} from './scoreCache/listeners';
import {addSessionListeners} from './session/listeners';
import {addRevocationListeners} from './session/revocationListeners';
import {addLocationListener} from './settings/location';
import type {StartListening} from './types';
import {addWidgetSettingsListener} from './widget/settingsListener';

/** Registers every long-running flow. */
export function addListeners(startListening: StartListening): void {
  addArticleCacheListeners(startListening);
  addContentRefetchListener(startListening);
  addLocationListener(startListening);
  addNewBadgeListener(startListening);
  addPermissionListener(startListening);
  addPreferenceSyncListeners(startListening);
  addPostCacheListeners(startListening);
  addRegistrationListener(startListening);
  addVerificationListeners(startListening);
  addRealtimeListener(startListening);
  addRevocationListeners(startListening);
  addScoreCacheListeners(startListening);
  addSessionListeners(startListening);
  addWidgetSettingsListener(startListening);
}
