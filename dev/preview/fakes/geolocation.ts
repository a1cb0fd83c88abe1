import type {Coordinates, Geolocation} from 'services/geolocation';
import {showToast} from 'utils/toast';

function getCoarsePosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      position => resolve(position.coords),
      reject,
    ),
  );
}

async function hasPermission(): Promise<boolean> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return state === 'granted';
}

export const browserGeolocation: Geolocation = {
  // A browser shows its prompt at the first request for a position.
  requestPermission: () =>
    getCoarsePosition().then(hasPermission, hasPermission),
  hasPermission,
  openSettings: async () => showToast('Opened: system location settings'),
  getCoarsePosition,
};
