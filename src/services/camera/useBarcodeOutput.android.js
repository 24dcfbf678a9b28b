import { useRef } from 'react';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a'];

// ML Kit fails single frames, for example while the camera stops.
const MAX_CONSECUTIVE_ERROR_COUNT = 30;

/** Creates the camera output that reports the barcode values of each frame. */
export function useBarcodeOutput({ onBarcodesScanned, onError }) {
  const consecutiveErrorCount = useRef(0);

  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      consecutiveErrorCount.current = 0;
      onBarcodesScanned(
        barcodes.map(barcode => barcode.rawValue).filter(Boolean),
      );
    },
    onError(error) {
      consecutiveErrorCount.current += 1;
      if (consecutiveErrorCount.current === MAX_CONSECUTIVE_ERROR_COUNT) {
        onError(error);
      }
    },
  });
}
