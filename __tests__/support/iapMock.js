// Follows react-native-iap's src/index.ts and its native modules, over a fake store account.
import { Platform } from 'react-native';

const PRODUCT_ID = 'app.tintbench.premium';
const isIos = Platform.OS === 'ios';

let account;
let isConnected;
let emitPurchase;
let emitError;

/** Simulates a new process that is signed in to storeAccount. */
export function resetIapMock(storeAccount) {
  account = storeAccount;
  isConnected = false;
  emitPurchase = () => {};
  emitError = () => {};
}

export function dropConnection() {
  isConnected = false;
}

export function emitPurchaseError(code) {
  emitError({ code, message: code });
}

export function emitTransaction(transaction) {
  emitPurchase(transaction);
}

function convertToTransaction({ purchaseId, status, installId, isFinished }) {
  const platformFields = isIos
    ? {
        appAccountToken: installId.toLowerCase(),
        revocationDateIOS: status === 'revoked' ? 1_800_000_000_000 : null,
      }
    : {
        obfuscatedAccountIdAndroid: installId,
        isAcknowledgedAndroid: isFinished,
      };
  return {
    id: purchaseId,
    productId: PRODUCT_ID,
    purchaseToken: `token-${purchaseId}`,
    purchaseState: status === 'pending' ? 'pending' : 'purchased',
    ...platformFields,
  };
}

function publishPurchase(purchase) {
  if (isIos && purchase.status === 'pending') {
    emitPurchaseError('deferred-payment');
  } else {
    emitPurchase(convertToTransaction(purchase));
  }
}

export function purchaseUpdatedListener(listener) {
  emitPurchase = listener;
  account.setListeners({
    onPurchase: publishPurchase,
    onError: error => emitError(error),
  });
  return { remove() {} };
}

export function purchaseErrorListener(listener) {
  emitError = listener;
  return { remove() {} };
}

export const initConnection = jest.fn(async () => {
  if (account.failures.has('storeSlow')) {
    await new Promise(() => {});
  }
  isConnected = !account.failures.has('offline');
  return isConnected;
});

export async function fetchProducts({ skus, type }) {
  const isListed =
    skus.includes(PRODUCT_ID) &&
    type === 'in-app' &&
    !account.failures.has('noPrice');
  return isListed ? [{ id: PRODUCT_ID, displayPrice: '$4.99' }] : [];
}

export const getAvailablePurchases = jest.fn(async () => {
  const listedStatuses = isIos ? ['purchased'] : ['purchased', 'pending'];
  return listedStatuses.includes(account.purchase?.status)
    ? [convertToTransaction(account.purchase)]
    : [];
});

export async function latestTransactionIOS() {
  return isIos && account.purchase && account.purchase.status !== 'pending'
    ? convertToTransaction(account.purchase)
    : null;
}

export const requestPurchase = jest.fn(async ({ request }) => {
  if (isConnected) {
    account.pay(
      isIos
        ? request.apple.appAccountToken
        : request.google.obfuscatedAccountId,
    );
  } else {
    emitPurchaseError('service-disconnected');
  }
  return [];
});

export const finishTransaction = jest.fn(async ({ purchase }) => {
  if (purchase.id === account.purchase.purchaseId) {
    account.purchase.isFinished = true;
  }
});

export const syncIOS = jest.fn(async () => {
  if (!isIos) {
    throw new Error('syncIOS is only available on iOS');
  }
  return true;
});
