export const TILE_GAP = 6;
const MIN_TILE_SIZE = 76;
const MIN_COLUMN_COUNT = 2;

/** Fits square tiles into width. They grow with fontScale, so that their codes stay legible. */
export function calculateGridLayout(width, fontScale) {
  const minTileSize = MIN_TILE_SIZE * Math.max(fontScale, 1);
  const columnCount = Math.max(
    Math.floor((width + TILE_GAP) / (minTileSize + TILE_GAP)),
    MIN_COLUMN_COUNT,
  );
  return { columnCount, tileSize: (width + TILE_GAP) / columnCount - TILE_GAP };
}
