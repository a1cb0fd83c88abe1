import {MenuSection} from 'components/MenuSection';
import {SwitchRow} from 'components/SwitchRow';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectIsSpoilerFree, setSpoilerFree} from 'data/redux/settings/slice';
import {translate} from 'i18n';
import {useLocationSetting} from './useLocationSetting';

export function ScoresSection() {
  const dispatch = useAppDispatch();
  const isSpoilerFree = useAppSelector(selectIsSpoilerFree);
  const location = useLocationSetting();

  return (
    <MenuSection title={translate('settings.sections.scores')}>
      <SwitchRow
        icon="eye-off-outline"
        label={translate('scores.spoilerFree.title')}
        description={translate('scores.spoilerFree.description')}
        value={isSpoilerFree}
        onValueChange={isOn => dispatch(setSpoilerFree(isOn))}
      />
      <SwitchRow
        icon="map-marker-outline"
        label={translate('settings.location.label')}
        description={location.description}
        value={location.isEnabled}
        isLoading={location.isLocating}
        onValueChange={location.setEnabled}
      />
    </MenuSection>
  );
}
