export const ads = {
  badge: 'Ad',
  accessibilityLabel: 'Ad: %{advertiser}. %{title}. Remove ads',
  removeAds: 'Remove ads',
  adRemovalTitle: 'All the tennis, none of the ads',
  supporter: 'Supporter',
  offer: {
    title: 'Just the tennis',
    message: 'Catch up with nothing in the way.',
  },
  owned: {
    title: 'You’re ad-free',
    message: 'Thank you for supporting Changeover.',
  },
  benefits: {
    noAds: 'No ads, anywhere in the app',
    oneTime: 'One payment, no subscription',
    restore: 'Comes with you to your next phone',
    support: 'Keeps news and scores free for all',
  },
  price: {title: 'One-time purchase', detail: 'Paid through %{storeName}'},
  actions: {
    purchase: 'Remove ads',
    verify: 'Confirm purchase',
    reloadPrice: 'Retry',
    close: 'Done',
  },
  purchaseWithPrice: 'Remove ads for %{price}',
  purchasing: 'Completing purchase…',
  restore: 'Restore purchase',
  storeNames: {app_store: 'the App Store', google_play: 'Google Play'},
  notices: {
    active: {
      title: 'Purchase complete',
      message: 'The ads are gone for good.',
    },
    restored: {
      title: 'Purchase restored',
      message: 'Your purchase is back and the ads are gone.',
    },
    pending: {
      title: 'Waiting for your payment',
      message: 'The ads will go as soon as %{storeName} confirms your payment.',
    },
    cancelled: {
      title: 'Cancelled',
      message: 'You haven’t been charged.',
    },
    purchaseFailed: {
      title: 'That didn’t go through',
      message: 'Check your payment method in %{storeName} and try again.',
    },
    restoreFailed: {
      title: 'We couldn’t restore',
      message: 'We can’t reach %{storeName}. Try again in a moment.',
    },
    notOwned: {
      title: 'Nothing to restore',
      message: 'We found no purchase for the account you use in %{storeName}.',
    },
    unverified: {
      title: 'Almost there',
      message:
        'Your purchase is safe, but we couldn’t confirm it yet. We’ll keep trying.',
    },
    invalid: {
      title: 'Purchase not confirmed',
      message:
        'We couldn’t confirm this purchase with %{storeName}. If you were charged, send us feedback.',
    },
    revoked: {
      title: 'Purchase refunded',
      message: 'This purchase was refunded, so it no longer removes ads.',
    },
    unavailable: {
      title: 'Not available right now',
      message:
        'We couldn’t get a price. Check that you’re signed in to %{storeName}.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Reconnect to buy or restore.',
    },
  },
};
