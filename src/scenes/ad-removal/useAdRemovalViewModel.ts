import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useGetAdRemovalPriceQuery} from 'data/api/billingApi';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectIsAdFree,
  selectUnverifiedReceipt,
} from 'data/redux/purchase/slice';
import {
  purchaseAdRemoval,
  restoreAdRemoval,
  type PurchaseOutcome,
} from 'data/redux/purchase/storeActions';
import {verifyReceipt} from 'data/redux/purchase/verifyReceipt';
import type {AppThunk} from 'data/redux/types';
import {translate} from 'i18n';
import {
  getPaywallState,
  type PaywallAction,
  type PaywallOperation,
} from './getPaywallState';

function formatAction(action: PaywallAction, price: string | null): string {
  return action === 'purchase' && price
    ? translate('ads.purchaseWithPrice', {price})
    : translate(`ads.actions.${action}`);
}

export function useAdRemovalViewModel() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isAdFree = useAppSelector(selectIsAdFree);
  const isOnline = useAppSelector(selectIsOnline);
  const unverifiedReceipt = useAppSelector(selectUnverifiedReceipt);
  const priceQuery = useGetAdRemovalPriceQuery(undefined, {skip: isAdFree});
  const [operation, setOperation] = useState<PaywallOperation | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const price = priceQuery.data ?? null;
  const isPriceLoading = price === null && priceQuery.isFetching;
  const {action, notice} = getPaywallState({
    isAdFree,
    isOnline,
    isPriceUnavailable: price === null && !isPriceLoading,
    hasUnverifiedReceipt: unverifiedReceipt !== null,
    operation,
    outcome,
  });

  async function runOperation(
    name: PaywallOperation,
    thunk: AppThunk<Promise<PurchaseOutcome>>,
  ) {
    setOutcome(null);
    setOperation(name);
    setOutcome(await dispatch(thunk));
    setOperation(null);
  }

  const handlers: Record<PaywallAction, () => void> = {
    purchase: () => runOperation('purchase', purchaseAdRemoval()),
    verify: () =>
      unverifiedReceipt &&
      runOperation('verify', verifyReceipt(unverifiedReceipt)),
    reloadPrice: () => {
      setOutcome(null);
      priceQuery.refetch();
    },
    close: navigation.goBack,
  };
  const canPurchase = isOnline && price !== null && operation !== 'restore';

  return {
    isAdFree,
    price,
    isPriceLoading,
    notice,
    mainButton: {
      label:
        operation === action
          ? translate('ads.purchasing')
          : formatAction(action, price),
      isLoading: operation === action,
      isDisabled: action === 'purchase' && !canPurchase,
      onPress: handlers[action],
    },
    restoreButton: {
      isLoading: operation === 'restore',
      isDisabled: !isOnline || operation === action,
      onPress: () => runOperation('restore', restoreAdRemoval()),
    },
  };
}
