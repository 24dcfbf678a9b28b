import { Platform } from 'react-native';
import { getInstanceId, getUniqueId } from 'react-native-device-info';
import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  latestTransactionIOS,
  parseErrorStringToJsonObj,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
} from 'react-native-iap';
import { createBillingError } from '../../utils/billing/createBillingError';

function convertPurchase(transaction) {
  return {
    purchaseId: transaction.id,
    status: transaction.revocationDateIOS
      ? 'revoked'
      : transaction.purchaseState,
    installId:
      transaction.appAccountToken ?? transaction.obfuscatedAccountIdAndroid,
    async finish() {
      if (!transaction.isAcknowledgedAndroid) {
        await finishTransaction({ purchase: transaction, isConsumable: false });
      }
    },
  };
}

/** Adapts react-native-iap to the store client that createBilling expects. */
export function createIapClient({ productId }) {
  const isIos = Platform.OS === 'ios';
  const isPremium = transaction => transaction.productId === productId;

  return {
    // StoreKit does not list a purchase that awaits approval.
    listsPendingPurchases: !isIos,

    // appAccountToken must be a UUID, which the iOS unique id is.
    getInstallId: isIos ? getUniqueId : getInstanceId,

    addListeners({ onPurchase, onError }) {
      purchaseUpdatedListener(transaction => {
        if (isPremium(transaction)) {
          onPurchase(convertPurchase(transaction));
        }
      });
      purchaseErrorListener(onError);
    },

    async connect() {
      if (!(await initConnection())) {
        throw createBillingError(
          'init-connection',
          'initConnection resolved to false',
        );
      }
    },

    async fetchPrice() {
      const products = await fetchProducts({
        skus: [productId],
        type: 'in-app',
      });
      return products[0]?.displayPrice ?? null;
    },

    async listPurchases() {
      try {
        const transactions = await getAvailablePurchases();
        return transactions.filter(isPremium).map(convertPurchase);
      } catch (error) {
        // Unlike the other calls, this one leaves the native error's code as JSON in the message.
        const { code, message } = parseErrorStringToJsonObj(error);
        throw createBillingError(code, message);
      }
    },

    // latestTransactionIOS resolves to null on Android.
    async checkRefunded() {
      const transaction = await latestTransactionIOS(productId);
      return Boolean(transaction?.revocationDateIOS);
    },

    requestPurchase(installId) {
      return requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: productId, appAccountToken: installId },
          google: { skus: [productId], obfuscatedAccountId: installId },
        },
      });
    },

    // Google Play has no equivalent: its purchase list is always current.
    async syncAccount() {
      if (isIos) {
        await syncIOS();
      }
    },
  };
}
