/** @param {string} code A value of react-native-iap's ErrorCode. */
export function createBillingError(code, message) {
  return Object.assign(new Error(message), { code });
}
