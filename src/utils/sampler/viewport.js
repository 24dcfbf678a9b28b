'worklet';

import { clampValue } from './clampValue';

// A viewport `{scale, x, y}` draws image position p at view position p * scale + (x, y).
// A layout `{imageSize, viewSize}` holds the image's size in pixels and the view's in points.

const MAX_ZOOM_FACTOR = 16;

/** Returns the points per pixel at which the whole image fits in the view. */
export function calculateFitScale({ imageSize, viewSize }) {
  return Math.min(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height,
  );
}

/** Centers an image shorter than the view; otherwise keeps the view covered. */
function clampOffset(offset, imageLength, viewLength) {
  const excessLength = imageLength - viewLength;
  return excessLength <= 0
    ? -excessLength / 2
    : clampValue(offset, -excessLength, 0);
}

function clampViewport({ scale, x, y }, { imageSize, viewSize }) {
  return {
    scale,
    x: clampOffset(x, imageSize.width * scale, viewSize.width),
    y: clampOffset(y, imageSize.height * scale, viewSize.height),
  };
}

export function createFitViewport(layout) {
  return clampViewport(
    { scale: calculateFitScale(layout), x: 0, y: 0 },
    layout,
  );
}

export function panViewport(viewport, delta, layout) {
  return clampViewport(
    { scale: viewport.scale, x: viewport.x + delta.x, y: viewport.y + delta.y },
    layout,
  );
}

/** Multiplies the scale by `factor`, keeping the image position under `focalPoint` in place. */
export function zoomViewport(viewport, { factor, focalPoint }, layout) {
  const fitScale = calculateFitScale(layout);
  const scale = clampValue(
    viewport.scale * factor,
    fitScale,
    fitScale * MAX_ZOOM_FACTOR,
  );
  const appliedFactor = scale / viewport.scale;
  return clampViewport(
    {
      scale,
      x: focalPoint.x - (focalPoint.x - viewport.x) * appliedFactor,
      y: focalPoint.y - (focalPoint.y - viewport.y) * appliedFactor,
    },
    layout,
  );
}

/** Returns the visible image pixel at, or nearest to, a point in the view. */
export function convertPointToPixel(point, viewport, { imageSize, viewSize }) {
  const x =
    (clampValue(point.x, 0, viewSize.width) - viewport.x) / viewport.scale;
  const y =
    (clampValue(point.y, 0, viewSize.height) - viewport.y) / viewport.scale;
  return {
    x: clampValue(Math.floor(x), 0, imageSize.width - 1),
    y: clampValue(Math.floor(y), 0, imageSize.height - 1),
  };
}

/** Returns the point in the view at which a pixel's center is drawn. */
export function convertPixelToPoint(pixel, viewport) {
  return {
    x: (pixel.x + 0.5) * viewport.scale + viewport.x,
    y: (pixel.y + 0.5) * viewport.scale + viewport.y,
  };
}

/** Pans so that `pixel` is as near to the view's center as the image's edges allow. */
export function centerViewport(viewport, pixel, layout) {
  const point = convertPixelToPoint(pixel, viewport);
  const { width, height } = layout.viewSize;
  return panViewport(
    viewport,
    { x: width / 2 - point.x, y: height / 2 - point.y },
    layout,
  );
}
