import { classifyBillingError } from '../../utils/billing/classifyBillingError';
import { createBillingError } from '../../utils/billing/createBillingError';
import {
  LOOKUP_TIMEOUT_MS,
  withLookupTimeout,
} from '../../utils/billing/withLookupTimeout';
import { createStoreSession } from './createStoreSession';

/**
 * The Billing interface over a store client. No method rejects.
 * An outcome is {status, purchaseId?}; docs/purchase.md lists the statuses.
 */
export function createBilling({
  storeClient,
  checkStoreReachable,
  lookupTimeoutMs = LOOKUP_TIMEOUT_MS,
}) {
  const listeners = new Set();
  const publishOutcome = outcome =>
    listeners.forEach(listener => listener(outcome));
  const session = createStoreSession({ storeClient, onUpdate: publishOutcome });
  let activePurchase = null;

  /** Applies the timeout to a lookup. A purchase that it finds too late is still published. */
  async function awaitLookup(lookup) {
    try {
      return await withLookupTimeout(lookup, lookupTimeoutMs);
    } catch (error) {
      lookup.then(
        outcome => outcome.status === 'purchased' && publishOutcome(outcome),
        () => {},
      );
      throw error;
    }
  }

  async function findPurchaseOnline() {
    if (!(await checkStoreReachable())) {
      throw createBillingError('network-error', 'Store host is unreachable');
    }
    await session.connect();
    return session.findPurchase();
  }

  async function findPurchaseOrRefund() {
    await session.connect();
    const outcome = await session.findPurchase();
    if (outcome.status !== 'none') {
      return outcome;
    }
    if (await storeClient.checkRefunded()) {
      return { status: 'revoked' };
    }
    return storeClient.listsPendingPurchases ? outcome : { status: 'unknown' };
  }

  async function convertError(error) {
    const kind = classifyBillingError(error);
    if (kind === 'ambiguous') {
      return { status: (await checkStoreReachable()) ? 'failed' : 'offline' };
    }
    return { status: kind === 'alreadyOwned' ? 'failed' : kind };
  }

  async function syncAndFindPurchase() {
    // May open a sign-in sheet, so it has no timeout.
    await storeClient.syncAccount();
    return awaitLookup(session.findPurchase());
  }

  async function payOrRestore() {
    try {
      return await session.requestPayment();
    } catch (error) {
      if (classifyBillingError(error) !== 'alreadyOwned') {
        throw error;
      }
      const outcome = await syncAndFindPurchase();
      return outcome.status === 'none' ? { status: 'failed' } : outcome;
    }
  }

  /** Runs operation only if the store is reachable and the account has no purchase yet. */
  async function runUnlessOwned(operation) {
    try {
      const outcome = await awaitLookup(findPurchaseOnline());
      return outcome.status === 'none' ? await operation() : outcome;
    } catch (error) {
      return convertError(error);
    }
  }

  return {
    /** Concurrent calls share one payment. */
    buyPremium() {
      activePurchase ??= runUnlessOwned(payOrRestore).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },

    restorePurchase: () => runUnlessOwned(syncAndFindPurchase),

    getStatus: () =>
      awaitLookup(findPurchaseOrRefund()).catch(() => ({ status: 'unknown' })),

    /** Resolves to the store's localized price, or null. */
    getPrice() {
      const lookup = session.connect().then(storeClient.fetchPrice);
      return withLookupTimeout(lookup, lookupTimeoutMs).catch(() => null);
    },

    /** Call only after premium is saved. After a failure, the next getStatus reports the purchase again. */
    finishPurchase: purchaseId =>
      session.finishPurchase(purchaseId).catch(() => {}),

    /** Reports outcomes that no call is waiting for. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
