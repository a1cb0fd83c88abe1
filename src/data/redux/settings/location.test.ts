import {createTestDependencies} from 'test/createTestDependencies';
import {flushListeners, launchApp} from 'test/launchApp';
import {setForeground} from '../device/slice';
import {resolveLocationLocale} from './resolveLocationLocale';
import {selectLocationLocale, setLocationLocale} from './slice';

const LONDON = {timeZone: 'Europe/London', region: 'GB'};

test.each([
  [48.85, 2.25, {timeZone: 'Europe/Paris', region: 'FR'}],
  [40.75, -73.85, {timeZone: 'America/New_York', region: 'US'}],
  [35.64, 139.79, {timeZone: 'Asia/Tokyo', region: 'JP'}],
  [43.77, -79.51, {timeZone: 'America/Toronto', region: 'CA'}],
  [59.35, 18.09, {timeZone: 'Europe/Stockholm', region: 'SE'}],
  [30, -40, LONDON],
])(
  'latitude=%d, longitude=%d resolves to %o',
  (latitude, longitude, expected) => {
    expect(resolveLocationLocale({latitude, longitude}, LONDON)).toEqual(
      expected,
    );
  },
);

async function resumeFromLondon(geolocation) {
  const dependencies = createTestDependencies();
  Object.assign(dependencies.geolocation, geolocation);
  const store = await launchApp(dependencies);
  store.dispatch(setLocationLocale(LONDON));
  store.dispatch(setForeground(true));
  await flushListeners();
  return selectLocationLocale(store.getState());
}

test('a return to the foreground updates the locale', async () => {
  expect(await resumeFromLondon({})).toMatchObject({region: 'AU'});
});

test('a missing position keeps the locale', async () => {
  const getCoarsePosition = () => Promise.reject(new Error('no position'));

  expect(await resumeFromLondon({getCoarsePosition})).toEqual(LONDON);
});

test('a withdrawn permission turns the setting off', async () => {
  expect(await resumeFromLondon({hasPermission: async () => false})).toBeNull();
});

test('the position is not read before the user opts in', async () => {
  const dependencies = createTestDependencies();

  await launchApp(dependencies);

  expect(dependencies.geolocation.getCoarsePosition).not.toHaveBeenCalled();
});
