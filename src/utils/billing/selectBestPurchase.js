/**
 * Selects the purchase that decides the premium status: a paid one made on this install,
 * else any paid one that the store account owns, else a pending one.
 * @param {{status: string, installId: string | null}[]} purchases
 */
export function selectBestPurchase(purchases, installId) {
  const paidPurchases = purchases.filter(
    purchase => purchase.status === 'purchased',
  );
  // StoreKit and the Keychain spell one UUID in different cases.
  const isFromThisInstall = purchase =>
    purchase.installId?.toLowerCase() === installId.toLowerCase();
  return (
    paidPurchases.find(isFromThisInstall) ??
    paidPurchases[0] ??
    purchases.find(purchase => purchase.status === 'pending')
  );
}
