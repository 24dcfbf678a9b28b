// Keys are values of react-native-iap's ErrorCode.
const ERROR_KINDS = new Map([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['duplicate-purchase', 'alreadyOwned'],
  ['network-error', 'offline'],
  ['service-disconnected', 'offline'],
  ['service-timeout', 'offline'],
  ['init-connection', 'ambiguous'],
  ['query-product', 'ambiguous'],
  ['service-error', 'ambiguous'],
  ['sync-error', 'ambiguous'],
]);

/**
 * @returns {'cancelled' | 'pending' | 'alreadyOwned' | 'offline' | 'ambiguous' | 'failed'}
 *   The stores report an ambiguous code both when offline and when they refuse.
 */
export function classifyBillingError(error) {
  return ERROR_KINDS.get(error.code) ?? 'failed';
}
