import { useEffect, useRef, useState } from 'react';
import {
  ABSENCE_TIMEOUT_MS,
  createBarcodeFilter,
  RESTART_TIMEOUT_MS,
} from '../utils/scanner/createBarcodeFilter';

/**
 * Returns a camera frame handler that calls `onBarcode` once each time a barcode enters the
 * frame. Frames are dropped while `isActive` is false or `onBarcode`'s promise is pending.
 */
export function useBarcodeReader({ isActive, onBarcode }) {
  const [filter] = useState(createBarcodeFilter);
  const isHandlingBarcode = useRef(false);

  useEffect(() => {
    if (isActive) {
      filter.retainBarcodes(Date.now() + RESTART_TIMEOUT_MS);
    }
  }, [filter, isActive]);

  return async function handleFrame(values) {
    if (!isActive || isHandlingBarcode.current) {
      return;
    }
    const barcode = filter.findNewBarcode(values, Date.now());
    if (barcode) {
      isHandlingBarcode.current = true;
      await onBarcode(barcode);
      filter.retainBarcodes(Date.now() + ABSENCE_TIMEOUT_MS);
      isHandlingBarcode.current = false;
    }
  };
}
