import { createBillingError } from './createBillingError';

export const LOOKUP_TIMEOUT_MS = 10_000;

/** Settles like lookup, or rejects with the code 'service-timeout' after timeoutMs. */
export function withLookupTimeout(lookup, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `Store lookup exceeded timeoutMs ${timeoutMs}`;
      reject(createBillingError('service-timeout', message));
    }, timeoutMs);
    lookup.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
