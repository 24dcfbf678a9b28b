import { normalizeBarcode } from '../catalog/barcode';

// A barcode has left the frame after this long without a reading. Refocusing interrupts
// readings for up to about a second.
export const ABSENCE_TIMEOUT_MS = 1500;
// Also covers restarting the camera and aiming it again.
export const RESUME_TIMEOUT_MS = 4000;

/**
 * Turns per-frame camera readings into one event for each time that a barcode
 * enters the frame. Timestamps are in milliseconds.
 */
export function createBarcodeFilter() {
  const expiryByBarcode = new Map();
  let isPaused = false;

  function deleteExpiredBarcodes(timestamp) {
    for (const [barcode, expiry] of expiryByBarcode) {
      if (expiry <= timestamp) {
        expiryByBarcode.delete(barcode);
      }
    }
  }

  function extendExpiry(barcode, expiry) {
    const currentExpiry = expiryByBarcode.get(barcode) ?? expiry;
    expiryByBarcode.set(barcode, Math.max(currentExpiry, expiry));
  }

  return {
    /** @returns {string[]} The valid barcodes among `values` that are new in the frame, normalized. */
    filterNewBarcodes(values, timestamp) {
      if (isPaused) {
        return [];
      }
      deleteExpiredBarcodes(timestamp);
      const barcodes = new Set(values.map(normalizeBarcode).filter(Boolean));
      const newBarcodes = [...barcodes].filter(
        barcode => !expiryByBarcode.has(barcode),
      );
      for (const barcode of barcodes) {
        extendExpiry(barcode, timestamp + ABSENCE_TIMEOUT_MS);
      }
      return newBarcodes;
    },

    /** Ignores readings until resumeFilter. A stopping camera still delivers a few frames. */
    pauseFilter() {
      isPaused = true;
    },

    /** Treats the barcodes that were last in the frame as still being there. */
    resumeFilter(timestamp) {
      isPaused = false;
      for (const barcode of expiryByBarcode.keys()) {
        extendExpiry(barcode, timestamp + RESUME_TIMEOUT_MS);
      }
    },
  };
}
