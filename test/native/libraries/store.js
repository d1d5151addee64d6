// expo-iap
import {isIos, phone} from './phone';

const failure = code => Object.assign(new Error(code), {code});

/** Both systems emit the error as well as rejecting with it. */
const fail = code => {
  phone.store.onError?.(failure(code));
  throw failure(code);
};

export const purchaseOf = (purchaseState = 'purchased') => ({
  productId: 'app.quotebelt.pro',
  purchaseState,
});

export default {
  initConnection: async () =>
    phone.store.isSilent ? new Promise(() => {}) : true,
  purchaseUpdatedListener: listener => (phone.store.onPurchase = listener),
  purchaseErrorListener: listener => (phone.store.onError = listener),

  fetchProducts: async ({skus: [id]}) => {
    const {isOnline, price, beforePrice} = phone.store;
    beforePrice?.();
    if (!isOnline) {
      fail('query-product');
    }
    return isIos() && !price ? [] : [{id, displayPrice: price}];
  },

  getAvailablePurchases: async () => {
    if (!phone.store.isOnline && !isIos()) {
      throw failure('network-error');
    }
    return phone.store.isOnline ? phone.store.purchases : [];
  },

  requestPurchase: async ({request}) => {
    const {user, purchases} = phone.store;
    const productId = isIos() ? request.apple.sku : request.google.skus[0];
    if (purchases.length > 0) {
      return isIos() ? purchases[0] : fail('already-owned');
    }
    const code = {
      cancels: 'user-cancelled',
      isRefused: 'billing-unavailable',
      asksAParent: isIos() && 'deferred-payment',
    }[user];
    if (code) {
      fail(code);
    }
    purchases.push({
      ...purchaseOf(user === 'buys' ? 'purchased' : 'pending'),
      productId,
    });
    setTimeout(() => phone.store.onPurchase(purchases[0]));
    return isIos() ? null : [];
  },

  restorePurchases: async () => {},

  finishTransaction: async ({purchase, isConsumable}) =>
    Object.assign(purchase, {isFinished: true, isConsumable}),
};
