import {Platform} from 'react-native';
import {billingModule} from '../../../modules/billing';
import type {Billing} from '../billing';

const PRODUCT_ID = 'remove_ads';

export const nativeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  getPrice: () => billingModule.getPrice(PRODUCT_ID),
  purchaseProduct: () => billingModule.purchaseProduct(PRODUCT_ID),
  restorePurchase: () => billingModule.restorePurchase(PRODUCT_ID),
  getUnfinishedReceipt: () => billingModule.getUnfinishedReceipt(PRODUCT_ID),
  async finishPurchase() {
    // The server acknowledges a Google Play purchase when it verifies it.
    if (Platform.OS === 'ios') {
      await billingModule.finishTransactions(PRODUCT_ID);
    }
  },
  addReceiptListener(listener) {
    const subscription = billingModule.addListener('onReceipt', ({receipt}) =>
      listener(receipt),
    );
    return () => subscription.remove();
  },
};
