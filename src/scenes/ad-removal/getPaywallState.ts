import type {PurchaseOutcome} from 'data/redux/purchase/storeActions';

export type PaywallOperation = 'purchase' | 'restore' | 'verify';
export type PaywallAction = 'purchase' | 'verify' | 'reloadPrice' | 'close';
export type PaywallNoticeName = PurchaseOutcome | 'offline' | 'unavailable';

interface PaywallInputs {
  isAdFree: boolean;
  isOnline: boolean;
  isPriceUnavailable: boolean;
  hasUnverifiedReceipt: boolean;
  /** The operation in progress. */
  operation: PaywallOperation | null;
  /** The outcome of the last operation. */
  outcome: PurchaseOutcome | null;
}

interface PaywallState {
  action: PaywallAction;
  notice: PaywallNoticeName | null;
}

/** Selects the main button and the notice above it. The first matching condition wins. */
export function getPaywallState(inputs: PaywallInputs): PaywallState {
  const {operation, outcome} = inputs;
  if (inputs.isAdFree) {
    const successNotice = outcome === 'restored' ? outcome : 'active';
    return {action: 'close', notice: outcome ? successNotice : null};
  }
  if (operation) {
    return {
      action: operation === 'verify' ? 'verify' : 'purchase',
      notice: null,
    };
  }
  if (outcome === 'pending') {
    return {action: 'close', notice: outcome};
  }
  if (inputs.hasUnverifiedReceipt) {
    return {action: 'verify', notice: 'unverified'};
  }
  if (!inputs.isOnline) {
    return {action: 'purchase', notice: 'offline'};
  }
  if (inputs.isPriceUnavailable) {
    return {action: 'reloadPrice', notice: outcome ?? 'unavailable'};
  }
  const wasRefunded = outcome === 'active' || outcome === 'restored';
  return {action: 'purchase', notice: wasRefunded ? 'revoked' : outcome};
}
