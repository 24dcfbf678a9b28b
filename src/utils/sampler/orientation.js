export const UPRIGHT_ORIENTATION = 1;

const TRANSFORM_BY_ORIENTATION = new Map([
  [1, { isMirrored: false, clockwiseDegrees: 0 }],
  [2, { isMirrored: true, clockwiseDegrees: 0 }],
  [3, { isMirrored: false, clockwiseDegrees: 180 }],
  [4, { isMirrored: true, clockwiseDegrees: 180 }],
  [5, { isMirrored: true, clockwiseDegrees: 270 }],
  [6, { isMirrored: false, clockwiseDegrees: 90 }],
  [7, { isMirrored: true, clockwiseDegrees: 90 }],
  [8, { isMirrored: false, clockwiseDegrees: 270 }],
]);

/**
 * Returns the horizontal mirroring, followed by the rotation, that makes stored pixels upright.
 * @param {number | undefined} orientation The EXIF tag. A value outside 1 to 8 means upright.
 */
export function getUprightTransform(orientation) {
  return (
    TRANSFORM_BY_ORIENTATION.get(orientation) ??
    TRANSFORM_BY_ORIENTATION.get(UPRIGHT_ORIENTATION)
  );
}
