import { normalizeBarcode } from '../catalog/barcode';

// A barcode has left the frame after this long without a reading. The margin is for
// refocusing, which interrupts the readings.
export const ABSENCE_TIMEOUT_MS = 1500;
// Also covers restarting the camera and aiming it again.
export const RESTART_TIMEOUT_MS = 4000;

/**
 * Turns per-frame camera readings into one event for each time that a barcode
 * enters the frame. Timestamps are in milliseconds.
 */
export function createBarcodeFilter() {
  const expiryByBarcode = new Map();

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
    /**
     * Returns the first valid barcode among `values` that is new in the frame, normalized.
     * Any other new barcode is returned for a later frame.
     */
    findNewBarcode(values, timestamp) {
      deleteExpiredBarcodes(timestamp);
      const barcodes = values.map(normalizeBarcode).filter(Boolean);
      const newBarcode = barcodes.find(
        barcode => !expiryByBarcode.has(barcode),
      );
      barcodes
        .filter(
          barcode => barcode === newBarcode || expiryByBarcode.has(barcode),
        )
        .forEach(barcode =>
          extendExpiry(barcode, timestamp + ABSENCE_TIMEOUT_MS),
        );
      return newBarcode;
    },

    /** After a period without readings, assumes that the frame is unchanged until `expiry`. */
    retainBarcodes(expiry) {
      for (const barcode of expiryByBarcode.keys()) {
        extendExpiry(barcode, expiry);
      }
    },
  };
}
