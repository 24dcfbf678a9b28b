import { getPurchaseChanges } from '../utils/billing/getPurchaseChanges';
import { applyChanges } from '../utils/records/editRecords';
import { commitChange } from './persistence/commitChange';
import { selectPurchase, setPurchase } from './purchaseSlice';

/** Saves what a billing outcome changes. Resolves to its status, or to 'saveFailed'. */
function saveOutcome(outcome) {
  return async (dispatch, getState, { billing }) => {
    const changes = getPurchaseChanges(outcome);
    const purchase = selectPurchase(getState());
    const isSaved =
      applyChanges(purchase, changes) === purchase ||
      (await dispatch(commitChange(setPurchase(changes)))).status === 'saved';

    if (outcome.status !== 'purchased') {
      return outcome.status;
    }
    if (!isSaved) {
      // The transaction stays unfinished, so the store reports it again.
      return 'saveFailed';
    }
    billing.finishPurchase(outcome.purchaseId);
    return 'purchased';
  };
}

export function buyPremium() {
  return async (dispatch, getState, { billing }) =>
    dispatch(saveOutcome(await billing.buyPremium()));
}

export function restorePurchase() {
  return async (dispatch, getState, { billing }) =>
    dispatch(saveOutcome(await billing.restorePurchase()));
}

/** Picks up approvals and refunds that happened while the app was not in the foreground. */
export function refreshPurchase() {
  return async (dispatch, getState, { billing }) => {
    const purchaseBeforeLookup = selectPurchase(getState());
    const outcome = await billing.getStatus();
    // Closing the payment sheet also foregrounds the app, and that lookup can predate the payment.
    const isStale = selectPurchase(getState()) !== purchaseBeforeLookup;
    if (outcome.status === 'purchased' || !isStale) {
      await dispatch(saveOutcome(outcome));
    }
  };
}

/** Saves outcomes that arrive outside a buy or restore. Returns the unsubscribe function. */
export function subscribeToPurchases() {
  return (dispatch, getState, { billing }) =>
    billing.subscribe(outcome => dispatch(saveOutcome(outcome)));
}
