export const MIN_PAINT_COUNT = 2;
export const MAX_PAINT_COUNT = 4;
export const MIN_PERCENT = 1;
export const TOTAL_PERCENT = 100;
