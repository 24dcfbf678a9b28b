import '../support/nativeModules/installNativeModules';
import { createFakeBillingService } from '../../dev/services/createFakeBillingService';
import { createFakeStoreAccount } from '../../dev/services/createFakeStoreAccount';
import { createMemoryKeyValueStore } from '../../dev/services/createMemoryKeyValueStore';
import { createStore } from '../../src/redux/createStore';
import { loadStoredState } from '../../src/redux/persistence/loadStoredState';
import {
  buyPremium,
  refreshPurchase,
  restorePurchase,
  subscribeToPurchases,
} from '../../src/redux/purchaseThunks';
import { createBillingService } from '../../src/services/createBillingService';
import { createStorageService } from '../../src/services/createStorageService';
import { resetIapModule } from '../support/nativeModules/iapModule';
import { silenceIapErrors } from '../support/nativeModules/silenceIapErrors';
import { startStoreServer } from '../support/startStoreServer';

let account;
let failures;
let server;
let storage;
let store;

beforeAll(async () => {
  server = await startStoreServer({ isOffline: () => failures.has('offline') });
});
afterAll(() => server.close());

function createRealBilling(options) {
  resetIapModule(account);
  return createBillingService({ storeUrl: server.url, ...options });
}

function createFakeBilling(options) {
  return createFakeBillingService({ account, ...options });
}

const getPurchase = () => store.getState().purchase;
const waitForStateChange = () =>
  new Promise(resolve => store.subscribe(resolve));

describe.each([
  ['real', createRealBilling],
  ['fake', createFakeBilling],
])('%s billing', (name, createBilling) => {
  let billing;

  async function launchApp(options) {
    const { state } = await loadStoredState(storage);
    billing = createBilling(options);
    store = createStore({
      services: { storage, billing },
      preloadedState: state,
    });
    store.dispatch(subscribeToPurchases());
  }

  function installApp() {
    storage = createStorageService({
      keyValueStore: createMemoryKeyValueStore({ failures }),
    });
    return launchApp();
  }

  beforeEach(() => {
    failures = new Set();
    account = createFakeStoreAccount({ failures });
    silenceIapErrors();
    return installApp();
  });

  test('a purchase unlocks premium across a restart and finishes the transaction', async () => {
    expect(await store.dispatch(buyPremium())).toBe('purchased');
    await launchApp();

    expect(getPurchase()).toEqual({
      premium: true,
      purchaseId: account.purchase.purchaseId,
      isPending: false,
    });
    expect(account.purchase.isFinished).toBe(true);
  });

  test('a purchase is not finished until premium is saved', async () => {
    failures.add('writeError');
    expect(await store.dispatch(buyPremium())).toBe('saveFailed');
    expect(account.purchase.isFinished).toBe(false);

    failures.clear();
    await launchApp();
    await store.dispatch(refreshPurchase());

    expect(getPurchase().premium).toBe(true);
    expect(account.purchase.isFinished).toBe(true);
  });

  test('a pending purchase stays pending after a restart', async () => {
    failures.add('purchasePending');
    expect(await store.dispatch(buyPremium())).toBe('pending');

    await launchApp();
    await store.dispatch(refreshPurchase());

    expect(getPurchase()).toMatchObject({ premium: false, isPending: true });
  });

  test('a pending purchase approved while the app is closed unlocks after a restart', async () => {
    failures.add('purchasePending');
    await store.dispatch(buyPremium());
    account.setListeners(null);
    account.approvePayment();

    await launchApp();
    await store.dispatch(refreshPurchase());

    expect(getPurchase()).toMatchObject({ premium: true, isPending: false });
  });

  test('a late success unlocks the running app', async () => {
    failures.add('purchasePending');
    await store.dispatch(buyPremium());

    account.approvePayment();
    await waitForStateChange();

    expect(getPurchase().premium).toBe(true);
  });

  test.each([
    ['purchaseCancelled', 'cancelled'],
    ['purchaseRefused', 'failed'],
    ['offline', 'offline'],
  ])(
    '%s gives the status %s and unlocks nothing',
    async (failure, expectedStatus) => {
      failures.add(failure);

      expect(await store.dispatch(buyPremium())).toBe(expectedStatus);
      expect(getPurchase()).toMatchObject({ premium: false, isPending: false });
    },
  );

  test.each([buyPremium, restorePurchase])(
    'a slow store makes %p report offline',
    async createThunk => {
      failures.add('storeSlow');
      await launchApp({ lookupTimeoutMs: 20 });

      expect(await store.dispatch(createThunk())).toBe('offline');
    },
  );

  test('the payment sheet has no timeout', async () => {
    const { pay } = account;
    account.pay = installId => {
      jest.advanceTimersByTime(60_000);
      pay(installId);
    };
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });

    const status = await store
      .dispatch(buyPremium())
      .finally(jest.useRealTimers);

    expect(status).toBe('purchased');
  });

  test('two concurrent purchases open one payment', async () => {
    const pay = jest.spyOn(account, 'pay');

    await Promise.all([
      store.dispatch(buyPremium()),
      store.dispatch(buyPremium()),
    ]);

    expect(pay).toHaveBeenCalledTimes(1);
  });

  test.each([buyPremium, restorePurchase])(
    'on a new install, %p unlocks an owned product without a payment',
    async createThunk => {
      await store.dispatch(buyPremium());
      const { purchaseId } = account.purchase;
      account.purchase.installId = 'earlier-install';
      await installApp();

      expect(await store.dispatch(createThunk())).toBe('purchased');
      expect(getPurchase()).toMatchObject({ premium: true, purchaseId });
    },
  );

  test('restore reports that there is nothing to restore', async () => {
    expect(await store.dispatch(restorePurchase())).toBe('none');
    expect(getPurchase().premium).toBe(false);
  });

  test.each([
    ['being offline', () => failures.add('offline')],
    [
      'an empty purchase list',
      () => Object.assign(account, { purchase: null }),
    ],
  ])('%s never revokes premium', async (title, changeStore) => {
    await store.dispatch(buyPremium());
    changeStore();

    await store.dispatch(refreshPurchase());
    await store.dispatch(restorePurchase());

    expect(getPurchase().premium).toBe(true);
  });

  test('the price comes from the store, and is null without one', async () => {
    expect(await billing.getPrice()).toBe('$4.99');

    failures.add('noPrice');

    expect(await billing.getPrice()).toBeNull();
  });
});
