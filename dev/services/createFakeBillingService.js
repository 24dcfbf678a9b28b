import { createBilling } from '../../src/services/billing/createBilling';
import { createBillingError } from '../../src/utils/billing/createBillingError';
import { createFakeStoreAccount } from './createFakeStoreAccount';

const FAKE_PRICE = '$4.99';

function convertPurchase(purchase) {
  return {
    ...purchase,
    async finish() {
      purchase.isFinished = true;
    },
  };
}

function createFakeStoreClient({ account, installId }) {
  const { failures } = account;
  return {
    listsPendingPurchases: true,
    getInstallId: async () => installId,
    addListeners: ({ onPurchase, onError }) =>
      account.setListeners({
        onPurchase: purchase => onPurchase(convertPurchase(purchase)),
        onError,
      }),
    async connect() {
      if (failures.has('offline')) {
        throw createBillingError('network-error', 'Simulated offline');
      }
      if (failures.has('storeSlow')) {
        await new Promise(() => {});
      }
    },
    fetchPrice: async () => (failures.has('noPrice') ? null : FAKE_PRICE),
    listPurchases: async () =>
      account.purchase ? [convertPurchase(account.purchase)] : [],
    checkRefunded: async () => account.purchase?.status === 'revoked',
    requestPurchase: async id => account.pay(id),
    syncAccount: async () => {},
  };
}

/** The Billing interface over a simulated store account, exposed as `account`. */
export function createFakeBillingService({
  failures,
  account = createFakeStoreAccount({ failures }),
  installId = 'fake-install',
  lookupTimeoutMs,
} = {}) {
  const billing = createBilling({
    storeClient: createFakeStoreClient({ account, installId }),
    checkStoreReachable: async () => !account.failures.has('offline'),
    lookupTimeoutMs,
  });
  return { ...billing, account };
}
