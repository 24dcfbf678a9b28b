// Zooming lets a phone stay beyond its minimum focus distance from a small bottle.
const ZOOM_FACTORS = [1, 2, 3];

/** Cycles through the zoom factors that do not exceed the camera's `maxZoom`. */
export function getNextZoomFactor(zoomFactor, maxZoom) {
  return (
    ZOOM_FACTORS.find(factor => factor > zoomFactor && factor <= maxZoom) ??
    ZOOM_FACTORS[0]
  );
}
