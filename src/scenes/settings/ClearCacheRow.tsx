import {useState} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {MenuRow} from 'components/MenuRow';
import {useAppDispatch} from 'data/redux/hooks';
import {translate} from 'i18n';
import {clearCaches} from './clearCaches';

export function ClearCacheRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);

  function handleConfirm() {
    setConfirming(false);
    dispatch(clearCaches());
  }

  return (
    <>
      <MenuRow
        icon="broom"
        label={translate('settings.cache.label')}
        description={translate('settings.cache.description')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        title={translate('settings.cache.title')}
        message={translate('settings.cache.message')}
        confirmLabel={translate('settings.cache.confirm')}
        isVisible={isConfirming}
        onConfirm={handleConfirm}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
