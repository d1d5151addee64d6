import './libraries';
import {createBilling} from '~native/billing';
import {newPhone, phone, SYSTEMS} from './libraries/phone';
import {purchaseOf} from './libraries/store';

describe.each(SYSTEMS)('on %s', system => {
  let billing;
  beforeEach(() => {
    newPhone(system);
    billing = createBilling();
  });
  afterEach(() => jest.useRealTimers());

  test('the price is the store’s, and an unknown product has none', async () => {
    expect(await billing.loadProduct()).toEqual({price: '29,99 €'});
    phone.store.price = '';
    await expect(billing.loadProduct()).rejects.toThrow('storeUnavailable');
  });

  test('a purchase is not finished until the caller says so', async () => {
    const {status, finish} = await billing.purchase();
    expect([status, phone.store.purchases]).toEqual(['owned', [purchaseOf()]]);
    await finish();
    expect(phone.store.purchases).toMatchObject([
      {isFinished: true, isConsumable: false},
    ]);
  });

  test('a cancelled purchase is an answer, and a refused one a failure', async () => {
    phone.store.user = 'cancels';
    expect(await billing.purchase()).toEqual({status: 'cancelled'});
    phone.store.user = 'isRefused';
    await expect(billing.purchase()).rejects.toThrow('storeUnavailable');
  });

  test('a pending purchase grants nothing until the store reports it', async () => {
    const onChange = jest.fn();
    await billing.currentEntitlement(onChange);
    phone.store.user = 'asksAParent';
    expect(await billing.purchase()).toEqual({status: 'pending'});
    expect(onChange).not.toHaveBeenCalled();
    phone.store.onPurchase(purchaseOf());
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test.each(['currentEntitlement', 'restore', 'purchase'])(
    '%s finds a purchase made while the app was closed',
    async call => {
      phone.store.purchases = [purchaseOf()];
      await (await billing[call]()).finish();
      expect(phone.store.purchases[0].isFinished).toBe(true);
    },
  );

  test('a check that overlaps a purchase never says that there is none', async () => {
    const check = billing.currentEntitlement();
    phone.store.beforePrice = () => phone.store.onPurchase(purchaseOf());
    expect(await check).toEqual({status: 'pending'});
  });

  test('no purchase is a definite answer only while the store can be reached', async () => {
    expect(await billing.currentEntitlement()).toEqual({status: 'none'});
    phone.store.isOnline = false;
    await expect(billing.currentEntitlement()).rejects.toThrow();
  });

  test.each(['loadProduct', 'purchase', 'restore', 'currentEntitlement'])(
    '%s gives up on a silent store within ten seconds',
    async call => {
      jest.useFakeTimers();
      phone.store.isSilent = true;
      const outcome = billing[call]().catch(error => error.message);
      await jest.advanceTimersByTimeAsync(9999);
      expect(await outcome).toBe('Timed out');
    },
  );
});
