import { selectBestPurchase } from '../../utils/billing/selectBestPurchase';

/**
 * Turns a store client's events into promises, and holds paid purchases until they are finished.
 * onUpdate receives each outcome that arrives while no payment is open.
 */
export function createStoreSession({ storeClient, onUpdate }) {
  const unfinishedPurchases = new Map();
  let openPayment = null;
  let hasListeners = false;

  function trackPurchase(purchase) {
    if (purchase.status !== 'purchased') {
      return { status: purchase.status };
    }
    unfinishedPurchases.set(purchase.purchaseId, purchase);
    return { status: 'purchased', purchaseId: purchase.purchaseId };
  }

  function handlePurchase(purchase) {
    const outcome = trackPurchase(purchase);
    if (openPayment) {
      openPayment.resolve(outcome);
      openPayment = null;
    } else {
      onUpdate(outcome);
    }
  }

  // iOS also reports failed product queries here, so errors count only during a payment.
  function handleError(error) {
    openPayment?.reject(error);
    openPayment = null;
  }

  return {
    /** Call before each operation: Google Play drops idle connections without notice. */
    async connect() {
      if (!hasListeners) {
        storeClient.addListeners({
          onPurchase: handlePurchase,
          onError: handleError,
        });
        hasListeners = true;
      }
      await storeClient.connect();
    },

    async findPurchase() {
      const purchase = selectBestPurchase(
        await storeClient.listPurchases(),
        await storeClient.getInstallId(),
      );
      return purchase ? trackPurchase(purchase) : { status: 'none' };
    },

    /** Opens the payment sheet. Its result arrives as an event, not through requestPurchase. */
    async requestPayment() {
      const installId = await storeClient.getInstallId();
      return new Promise((resolve, reject) => {
        openPayment = { resolve, reject };
        storeClient.requestPurchase(installId).catch(handleError);
      });
    },

    async finishPurchase(purchaseId) {
      const purchase = unfinishedPurchases.get(purchaseId);
      unfinishedPurchases.delete(purchaseId);
      await purchase?.finish();
    },
  };
}
