import {useState} from 'react';
import {useAppDispatch} from 'data/redux/hooks';
import {restoreAdRemoval} from 'data/redux/purchase/storeActions';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import {useStoreName} from './useStoreName';

interface RestoreControls {
  isRestoring: boolean;
  restorePurchase: () => Promise<void>;
}

/** Restores ad removal from outside the paywall, and reports the outcome in a toast. */
export function useRestorePurchase(): RestoreControls {
  const dispatch = useAppDispatch();
  const storeName = useStoreName();
  const [isRestoring, setRestoring] = useState(false);

  async function restorePurchase() {
    if (isRestoring) {
      return;
    }
    setRestoring(true);
    const outcome = await dispatch(restoreAdRemoval());
    setRestoring(false);
    if (outcome !== 'cancelled') {
      showToast(translate(`ads.notices.${outcome}.message`, {storeName}));
    }
  }

  return {isRestoring, restorePurchase};
}
