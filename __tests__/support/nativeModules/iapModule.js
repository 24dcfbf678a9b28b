// Follows react-native-iap's HybridRnIap.swift and HybridRnIap.kt, over a fake store account.
import { Platform } from 'react-native';

const PRODUCT_ID = 'app.tintbench.premium';
const isIos = Platform.OS === 'ios';

let account;
let isConnected;
let purchaseListener;
let errorListener;

/** Simulates a new process that is signed in to storeAccount. */
export function resetIapModule(storeAccount) {
  require('react-native-iap').resetListenerState();
  account = storeAccount;
  isConnected = false;
}

export function dropConnection() {
  isConnected = false;
}

/** A rejection carries its code only as JSON in the message. */
export function createNativeError(code) {
  const json = JSON.stringify({ code, message: code });
  return new Error(
    isIos
      ? `Error Domain=com.margelo.nitro.rniap Code=-1 "${json}" UserInfo={NSLocalizedDescription=${json}}`
      : json,
  );
}

export function emitPurchaseError(code) {
  errorListener({ code, message: code, responseCode: -1 });
}

function convertPurchase({
  purchaseId,
  productId = PRODUCT_ID,
  status,
  installId,
  isFinished,
}) {
  const platformFields = isIos
    ? {
        store: 'apple',
        appAccountToken: installId.toLowerCase(),
        revocationDateIOS: status === 'revoked' ? 1_800_000_000_000 : null,
      }
    : {
        store: 'google',
        obfuscatedAccountIdAndroid: installId,
        isAcknowledgedAndroid: isFinished,
      };
  return {
    id: purchaseId,
    transactionId: purchaseId,
    transactionDate: 1_700_000_000_000,
    productId,
    purchaseToken: `token-${purchaseId}`,
    purchaseState: status === 'pending' ? 'pending' : 'purchased',
    quantity: 1,
    isAutoRenewing: false,
    ...platformFields,
  };
}

export function emitPurchase(purchase) {
  if (isIos && purchase.status === 'pending') {
    emitPurchaseError('deferred-payment');
  } else {
    purchaseListener(convertPurchase(purchase));
  }
}

export const iapModule = {
  addPurchaseUpdatedListener(listener) {
    purchaseListener = listener;
    account.setListeners({
      onPurchase: emitPurchase,
      onError: error => emitPurchaseError(error.code),
    });
  },

  addPurchaseErrorListener(listener) {
    errorListener = listener;
  },

  async initConnection() {
    if (account.failures.has('storeSlow')) {
      await new Promise(() => {});
    }
    isConnected = !account.failures.has('offline');
    if (!isConnected && !isIos) {
      throw createNativeError('init-connection');
    }
    return isConnected;
  },

  async fetchProducts(productIds, type) {
    const isListed =
      productIds.includes(PRODUCT_ID) &&
      type === 'in-app' &&
      !account.failures.has('noPrice');
    const product = {
      id: PRODUCT_ID,
      title: 'Premium',
      description: 'Premium',
      type,
      platform: Platform.OS,
      displayPrice: '$4.99',
    };
    return isListed ? [product] : [];
  },

  getAvailablePurchases: jest.fn(async ({ android }) => {
    const listedStatuses = isIos ? ['purchased'] : ['purchased', 'pending'];
    const isListed =
      android?.type !== 'subs' &&
      listedStatuses.includes(account.purchase?.status);
    return isListed ? [convertPurchase(account.purchase)] : [];
  }),

  async latestTransactionIOS() {
    const { purchase } = account;
    return purchase && purchase.status !== 'pending'
      ? convertPurchase(purchase)
      : null;
  },

  requestPurchase: jest.fn(async ({ apple, google }) => {
    if (isConnected) {
      account.pay(isIos ? apple.appAccountToken : google.obfuscatedAccountId);
    } else {
      emitPurchaseError('service-disconnected');
    }
    return [];
  }),

  finishTransaction: jest.fn(async ({ ios, android }) => {
    const { id, purchaseToken } = convertPurchase(account.purchase);
    account.purchase.isFinished = isIos
      ? ios.transactionId === id
      : android.purchaseToken === purchaseToken;
    return true;
  }),

  syncIOS: jest.fn(async () => true),
};
