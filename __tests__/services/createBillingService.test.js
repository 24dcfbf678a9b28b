import '../support/nativeModules/installNativeModules';
import { Platform } from 'react-native';
import { createFakeStoreAccount } from '../../dev/services/createFakeStoreAccount';
import { createBillingService } from '../../src/services/createBillingService';
import {
  createNativeError,
  dropConnection,
  emitPurchase,
  emitPurchaseError,
  iapModule,
  resetIapModule,
} from '../support/nativeModules/iapModule';
import { silenceIapErrors } from '../support/nativeModules/silenceIapErrors';
import { startStoreServer } from '../support/startStoreServer';

const isIos = Platform.OS === 'ios';
let account;
let billing;
let server;

beforeAll(async () => {
  server = await startStoreServer({
    isOffline: () => account.failures.has('offline'),
  });
});
afterAll(() => server.close());

beforeEach(() => {
  jest.clearAllMocks();
  account = createFakeStoreAccount();
  resetIapModule(account);
  silenceIapErrors();
  billing = createBillingService({ storeUrl: server.url });
});

function failPaymentWith(code, beforeError = () => {}) {
  iapModule.requestPurchase.mockImplementationOnce(async () => {
    beforeError();
    emitPurchaseError(code);
  });
}

test('tags the purchase with the install id of the platform', async () => {
  await billing.buyPremium();

  expect(account.purchase.installId).toBe(
    isIos ? '7D444840-9DC0-11D1-B245-5FFDCE74FAD2' : 'android-instance-id',
  );
});

test('finishes the transaction as a non-consumable', async () => {
  const { purchaseId } = await billing.buyPremium();
  await billing.finishPurchase(purchaseId);

  expect(iapModule.finishTransaction).toHaveBeenCalledWith(
    isIos
      ? { ios: { transactionId: purchaseId } }
      : {
          android: {
            purchaseToken: `token-${purchaseId}`,
            isConsumable: false,
          },
        },
  );
});

test('reconnects after the store drops the connection', async () => {
  await billing.getStatus();
  dropConnection();

  expect((await billing.buyPremium()).status).toBe('purchased');
});

test.each([
  ['network-error', 'offline'],
  ['service-timeout', 'offline'],
  ['service-disconnected', 'offline'],
  ['service-error', 'failed'],
  ['billing-unavailable', 'failed'],
  ['already-owned', 'failed'],
])('maps the payment error %s to %s', async (code, expectedStatus) => {
  failPaymentWith(code);

  expect(await billing.buyPremium()).toEqual({ status: expectedStatus });
});

test('reports offline for an ambiguous error when the connection has dropped', async () => {
  failPaymentWith('service-error', () => account.failures.add('offline'));

  expect(await billing.buyPremium()).toEqual({ status: 'offline' });
});

test('restores when the payment sheet reports already-owned', async () => {
  failPaymentWith('already-owned', () => {
    account.purchase = {
      purchaseId: 'earlier',
      status: 'purchased',
      installId: 'other',
    };
  });

  expect(await billing.buyPremium()).toEqual({
    status: 'purchased',
    purchaseId: 'earlier',
  });
});

test('reports failed when requestPurchase rejects', async () => {
  iapModule.requestPurchase.mockRejectedValueOnce(new Error('No activity'));

  expect(await billing.buyPremium()).toEqual({ status: 'failed' });
});

test.each([
  ['network-error', 'offline'],
  ['service-disconnected', 'offline'],
  ['billing-unavailable', 'failed'],
])('maps the lookup error %s to %s', async (code, expectedStatus) => {
  iapModule.getAvailablePurchases.mockRejectedValueOnce(
    createNativeError(code),
  );

  expect(await billing.restorePurchase()).toEqual({ status: expectedStatus });
});

test('ignores errors and other products outside a payment', async () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  await billing.getStatus();

  emitPurchaseError('query-product');
  emitPurchase({
    purchaseId: '1',
    productId: 'other',
    status: 'purchased',
    installId: 'other',
  });

  expect(listener).not.toHaveBeenCalled();
});

test('publishes a purchase that a lookup finds after the timeout', async () => {
  await billing.buyPremium();
  const transactions = await iapModule.getAvailablePurchases({});
  resetIapModule(account);
  billing = createBillingService({ storeUrl: server.url, lookupTimeoutMs: 20 });
  let resolveLookup;
  iapModule.getAvailablePurchases.mockReturnValueOnce(
    new Promise(resolve => {
      resolveLookup = resolve;
    }),
  );
  const lateOutcome = new Promise(resolve => billing.subscribe(resolve));
  expect(await billing.restorePurchase()).toEqual({ status: 'offline' });

  resolveLookup(transactions);

  expect((await lateOutcome).status).toBe('purchased');
});

test('syncs the account on restore on iOS only', async () => {
  await billing.restorePurchase();

  expect(iapModule.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('reports a dismissed sign-in sheet as cancelled on iOS', async () => {
  iapModule.syncIOS.mockRejectedValueOnce(createNativeError('user-cancelled'));

  expect(await billing.restorePurchase()).toEqual({
    status: isIos ? 'cancelled' : 'none',
  });
});

test('reports a refund on iOS only', async () => {
  await billing.buyPremium();
  account.refundPayment();

  expect(await billing.getStatus()).toEqual({
    status: isIos ? 'revoked' : 'none',
  });
});
