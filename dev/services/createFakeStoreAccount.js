import { createBillingError } from '../../src/utils/billing/createBillingError';

const ERROR_CODES_BY_FAILURE = {
  purchaseCancelled: 'user-cancelled',
  purchaseRefused: 'purchase-error',
};

/**
 * A simulated app store account. It outlives a billing service, as a real one outlives an install.
 * @param {Set<string>} options.failures Read at each call: offline, storeSlow, noPrice,
 *   purchasePending, purchaseCancelled, purchaseRefused.
 */
export function createFakeStoreAccount({ failures = new Set() } = {}) {
  let listeners = null;
  let purchaseCount = 0;

  const account = {
    failures,
    /** {purchaseId, status: 'pending' | 'purchased' | 'revoked', installId, isFinished}, or null. */
    purchase: null,

    setListeners(nextListeners) {
      listeners = nextListeners;
    },

    /** Plays the payment sheet: none, then pending, then purchased or failed. */
    pay(installId) {
      const failure = Object.keys(ERROR_CODES_BY_FAILURE).find(name =>
        failures.has(name),
      );
      if (failure) {
        const code = ERROR_CODES_BY_FAILURE[failure];
        listeners.onError(createBillingError(code, `Simulated ${failure}`));
        return;
      }
      purchaseCount += 1;
      account.purchase = {
        purchaseId: `fake-purchase-${purchaseCount}`,
        status: 'pending',
        installId,
        isFinished: false,
      };
      if (failures.has('purchasePending')) {
        listeners.onPurchase(account.purchase);
      } else {
        account.approvePayment();
      }
    },

    approvePayment() {
      account.purchase.status = 'purchased';
      listeners?.onPurchase(account.purchase);
    },

    refundPayment() {
      account.purchase.status = 'revoked';
    },
  };
  return account;
}
