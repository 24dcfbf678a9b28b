export const MAX_IMAGE_DIMENSION = 1600;

/** Scales a size down, keeping its aspect ratio, until no side exceeds MAX_IMAGE_DIMENSION. */
export function limitImageSize({ width, height }) {
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
