const MESSAGES = {
  buy: {
    purchased: { name: 'purchased', tone: 'success' },
    offline: { name: 'offline', tone: 'warning' },
    failed: { name: 'refused', tone: 'danger' },
    saveFailed: { name: 'saveFailed', tone: 'danger' },
  },
  restore: {
    purchased: { name: 'restored', tone: 'success' },
    none: { name: 'nothingToRestore', tone: 'neutral' },
    offline: { name: 'offline', tone: 'warning' },
    failed: { name: 'restoreFailed', tone: 'danger' },
    saveFailed: { name: 'saveFailed', tone: 'danger' },
  },
};

const PENDING_MESSAGE = { name: 'pending', tone: 'neutral' };

/**
 * Selects the message for the stored purchase and the last buy or restore.
 * @param {{operation: 'buy' | 'restore', status: string, wasPremium: boolean} | null} result
 * @returns {{name: string, tone: string} | null}
 */
export function getPurchaseMessage({ premium, isPending }, result) {
  // A late success or a refund makes the last result obsolete.
  const isCurrent =
    result !== null &&
    premium === (result.status === 'purchased' || result.wasPremium);
  const message = isCurrent && MESSAGES[result.operation][result.status];
  return message || (isPending && !premium ? PENDING_MESSAGE : null);
}
