/** Maps a billing outcome to the changes that it makes to the stored purchase state. */
export function getPurchaseChanges({ status, purchaseId }) {
  switch (status) {
    case 'purchased':
      return { premium: true, purchaseId, isPending: false };
    case 'revoked':
      return { premium: false, purchaseId: null };
    case 'pending':
      return { isPending: true };
    case 'none':
      return { isPending: false };
    default:
      return {};
  }
}
