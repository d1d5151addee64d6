// Pro through the App Store and Google Play, with no server in between. Each
// answer is `{status}`; an owned one has `finish`, to call once it is saved.
import * as store from 'expo-iap';
import {ensure} from '~domain/errors';
import {withinTime} from './timeLimit';

const PRODUCT_ID = 'app.quotebelt.pro';
const QUERY_TIMEOUT_MS = 8000;
const STATUS_BY_ERROR = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

const isOurs = purchase => purchase?.productId === PRODUCT_ID;

const answerFor = purchase =>
  purchase.purchaseState === 'purchased'
    ? {
        status: 'owned',
        productId: PRODUCT_ID,
        finish: async () =>
          purchase.isAcknowledgedAndroid ||
          store.finishTransaction({purchase, isConsumable: false}),
      }
    : {status: 'pending'};

export const createBilling = () => {
  let listening = false;
  let buying = null;
  let notifyChange = null;
  let purchasesSeen = 0;

  const listen = () => {
    store.purchaseUpdatedListener(purchase => {
      purchasesSeen += 1;
      if (isOurs(purchase) && buying) {
        buying.resolve(purchase);
      } else if (isOurs(purchase)) {
        notifyChange?.();
      }
    });
    // iOS also emits the errors of product queries, which are not the purchase's.
    store.purchaseErrorListener(error => {
      if (error.code !== 'query-product') {
        buying?.reject(error);
      }
    });
    listening = true;
  };

  const query = async question => {
    if (!listening) {
      listen();
    }
    return withinTime(QUERY_TIMEOUT_MS, store.initConnection().then(question));
  };

  const fetchPrice = async () => {
    const [product] = await store.fetchProducts({
      skus: [PRODUCT_ID],
      type: 'in-app',
    });
    // Android answers for an unknown product with an empty price.
    ensure(product?.displayPrice, 'storeUnavailable');
    return {price: product.displayPrice};
  };

  const fetchOwnership = async () => {
    const [seenBefore, wasBuying] = [purchasesSeen, buying];
    const ours = (await store.getAvailablePurchases()).filter(isOurs);
    const answers = ours.map(answerFor);
    if (answers.length > 0) {
      return answers.find(({status}) => status === 'owned') ?? answers[0];
    }
    // Offline, iOS may list nothing. That counts only if the store can be reached.
    await fetchPrice();
    // The store's sheet closing starts a check, whose list may predate the purchase.
    const isOutdated = wasBuying || purchasesSeen > seenBefore;
    return {status: isOutdated ? 'pending' : 'none'};
  };

  const requestPurchase = () =>
    new Promise((resolve, reject) => {
      buying = {resolve, reject};
      store
        .requestPurchase({
          type: 'in-app',
          request: {apple: {sku: PRODUCT_ID}, google: {skus: [PRODUCT_ID]}},
        })
        // iOS emits no event for a transaction that it has reported before.
        .then(
          result => [result].flat().filter(isOurs).forEach(resolve),
          reject,
        );
    }).finally(() => {
      buying = null;
    });

  return {
    loadProduct: () => query(fetchPrice),

    purchase: async () => {
      await query(fetchPrice);
      try {
        return answerFor(await requestPurchase());
      } catch (error) {
        if (error.code === 'already-owned') {
          return query(fetchOwnership);
        }
        ensure(STATUS_BY_ERROR[error.code], 'storeUnavailable');
        return {status: STATUS_BY_ERROR[error.code]};
      }
    },

    restore: async () => {
      await query(fetchPrice);
      // No time limit here: iOS may be waiting for the user to sign in.
      try {
        await store.restorePurchases();
      } catch (error) {
        ensure(error.code === 'user-cancelled', 'storeUnavailable');
        return {status: 'cancelled'};
      }
      return query(fetchOwnership);
    },

    currentEntitlement: onChange => {
      notifyChange = onChange;
      return query(fetchOwnership);
    },
  };
};
