import { useCallback } from 'react';
import { useObjectOutput } from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const OBJECT_TYPES = ['ean-13', 'ean-8'];

/** Creates the camera output that reports the barcode values of each frame. */
export function useBarcodeOutput({ onBarcodesScanned }) {
  const onObjectsScanned = useCallback(
    objects =>
      onBarcodesScanned(objects.map(object => object.value).filter(Boolean)),
    [onBarcodesScanned],
  );
  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
}
