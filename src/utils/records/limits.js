export const FREE_LIMITS = {
  ownedPaints: 30,
  customColors: 5,
  shoppingItems: 10,
  recipePaintCount: 3,
  // The number of breakdowns.
  statistics: 1,
};

/** The one check of every free limit: whether `count` is more than this user may have. */
export function exceedsFreeLimit(limitName, count, isPremium) {
  return !isPremium && count > FREE_LIMITS[limitName];
}

export const MAX_QUANTITY = 999;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MIN_DROP_ML = 0.01;
export const MAX_DROP_ML = 0.2;

// Android reads a SQLite row through a 2 MB cursor window.
export const MAX_STORED_VALUE_BYTES = 1_900_000;
