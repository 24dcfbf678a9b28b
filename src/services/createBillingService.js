import axios from 'axios';
import { Platform } from 'react-native';
import { createBilling } from './billing/createBilling';
import { createIapClient } from './billing/createIapClient';

/** The non-consumable product's id in App Store Connect and Play Console. */
const PREMIUM_PRODUCT_ID = 'app.tintbench.premium';

export const STORE_URL = Platform.select({
  ios: 'https://apps.apple.com/',
  android: 'https://play.google.com/',
});

const REACHABILITY_TIMEOUT_MS = 8000;

/** Any HTTP status proves that the host is reachable. */
async function checkReachable(url) {
  try {
    await axios.head(url, {
      timeout: REACHABILITY_TIMEOUT_MS,
      validateStatus: null,
    });
    return true;
  } catch {
    return false;
  }
}

export function createBillingService({ storeUrl, lookupTimeoutMs }) {
  return createBilling({
    storeClient: createIapClient({ productId: PREMIUM_PRODUCT_ID }),
    checkStoreReachable: () => checkReachable(storeUrl),
    lookupTimeoutMs,
  });
}
