const PRICE = '$29.99';
export const STORE_BEHAVIOURS = [
  'succeed',
  'cancel',
  'pending',
  'fail',
  'hang',
];

/** A store that follows `store.behaviour` and remembers a purchase in `store.owned`. */
export const createBilling = store => {
  const answer = reply => async () => {
    if (store.behaviour === 'fail') {
      throw new Error('The store cannot be reached');
    }
    return store.behaviour === 'hang' ? new Promise(() => {}) : reply();
  };
  const ownership = () =>
    store.owned
      ? {status: 'owned', productId: 'stand-in.pro', finish: async () => {}}
      : {status: 'none'};

  return {
    loadProduct: answer(() => ({price: PRICE})),
    purchase: answer(() => {
      if (store.behaviour !== 'succeed') {
        return {status: store.behaviour === 'cancel' ? 'cancelled' : 'pending'};
      }
      store.owned = true;
      return ownership();
    }),
    restore: answer(ownership),
    currentEntitlement: answer(ownership),
  };
};
