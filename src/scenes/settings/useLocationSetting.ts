import {useState} from 'react';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {enableLocation} from 'data/redux/settings/location';
import {
  selectLocationLocale,
  setLocationLocale,
} from 'data/redux/settings/slice';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import {showToast} from 'utils/toast';

/** "America/New_York" gives "New York". */
function getCityName(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}

export function useLocationSetting() {
  const dispatch = useAppDispatch();
  const {geolocation} = useDependencies();
  const locale = useAppSelector(selectLocationLocale);
  const [isLocating, setLocating] = useState(false);

  async function setEnabled(isEnabled: boolean) {
    if (!isEnabled) {
      dispatch(setLocationLocale(null));
      return;
    }
    setLocating(true);
    const outcome = await dispatch(enableLocation());
    setLocating(false);
    if (outcome === 'denied') {
      showToast(translate('settings.location.denied'), {
        label: translate('settings.title'),
        onPress: () => geolocation.openSettings(),
      });
    } else if (outcome === 'unavailable') {
      showToast(translate('settings.location.unavailable'));
    }
  }

  return {
    isEnabled: locale !== null,
    isLocating,
    description: locale
      ? translate('settings.location.current', {
          city: getCityName(locale.timeZone),
        })
      : translate('settings.location.description'),
    setEnabled,
  };
}
