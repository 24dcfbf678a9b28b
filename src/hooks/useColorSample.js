import { useState } from 'react';
import { sampleColor } from '../utils/sampler/sampleColor';
import {
  correctWhiteBalance,
  validateReference,
} from '../utils/sampler/whiteBalance';

/**
 * Tracks the pixel under the crosshair and the white balance. While the user picks a
 * neutral reference, the crosshair leaves the sample and returns to it afterwards.
 */
export function useColorSample(image) {
  const [samplePixel, setSamplePixel] = useState({
    x: Math.floor(image.width / 2),
    y: Math.floor(image.height / 2),
  });
  const [referencePixel, setReferencePixel] = useState(null);
  const [referenceHex, setReferenceHex] = useState(null);

  const isPickingReference = referencePixel !== null;
  const pixel = referencePixel ?? samplePixel;
  const photoHex = sampleColor(image, pixel);
  const isCorrected = referenceHex !== null;
  // The crosshair starts on the sample itself, which is not the user's choice of reference.
  const hasChosenReference =
    isPickingReference && referencePixel !== samplePixel;

  return {
    pixel,
    photoHex,
    hex:
      photoHex && isCorrected
        ? correctWhiteBalance(photoHex, referenceHex)
        : photoHex,
    isCorrected,
    isPickingReference,
    hasChosenReference,
    refusalReason: hasChosenReference ? validateReference(photoHex) : null,
    setPixel: isPickingReference ? setReferencePixel : setSamplePixel,
    startPickingReference: () => setReferencePixel(samplePixel),
    cancelPickingReference: () => setReferencePixel(null),
    applyReference() {
      setReferenceHex(photoHex);
      setReferencePixel(null);
    },
    removeCorrection: () => setReferenceHex(null),
  };
}
