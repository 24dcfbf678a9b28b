import { createFakeBillingService } from '../../dev/services/createFakeBillingService';
import { createMemoryKeyValueStore } from '../../dev/services/createMemoryKeyValueStore';
import { createStore } from '../../src/redux/createStore';
import { buyPremium, refreshPurchase } from '../../src/redux/purchaseThunks';
import { createStorageService } from '../../src/services/createStorageService';

let billing;
let store;

beforeEach(() => {
  billing = createFakeBillingService();
  const storage = createStorageService({
    keyValueStore: createMemoryKeyValueStore(),
  });
  store = createStore({ services: { billing, storage } });
});

test('a refund revokes premium', async () => {
  await store.dispatch(buyPremium());
  billing.account.refundPayment();

  await store.dispatch(refreshPurchase());

  expect(store.getState().purchase).toMatchObject({
    premium: false,
    purchaseId: null,
  });
});

test('a refund lookup that predates a new purchase does not revoke it', async () => {
  let resolveLookup;
  billing.getStatus = () =>
    new Promise(resolve => {
      resolveLookup = resolve;
    });
  const refresh = store.dispatch(refreshPurchase());
  await store.dispatch(buyPremium());

  resolveLookup({ status: 'revoked' });
  await refresh;

  expect(store.getState().purchase.premium).toBe(true);
});

test('a pending purchase that the store no longer lists is cleared', async () => {
  billing.account.failures.add('purchasePending');
  await store.dispatch(buyPremium());
  billing.account.purchase = null;

  await store.dispatch(refreshPurchase());

  expect(store.getState().purchase.isPending).toBe(false);
});
