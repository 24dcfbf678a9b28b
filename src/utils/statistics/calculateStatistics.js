import { normalizeInput } from '../input/normalizeInput';

function addCount(countsByKey, key, count) {
  countsByKey.set(key, (countsByKey.get(key) ?? 0) + count);
}

/** Sorts by descending count, then by key. The null key is last. */
function listCounts(countsByKey) {
  return Array.from(countsByKey, ([key, count]) => ({ key, count })).sort(
    (left, right) =>
      Number(left.key === null) - Number(right.key === null) ||
      right.count - left.count ||
      (left.key < right.key ? -1 : 1),
  );
}

/** Counts makers that differ only in case or width under their most frequent spelling. */
function mergeMakerSpellings(countsByMaker) {
  const spellingsByNormalizedMaker = new Map();
  const mergedCounts = new Map();
  for (const { key: maker, count } of listCounts(countsByMaker)) {
    const normalizedMaker = maker && normalizeInput(maker).toLowerCase();
    if (!spellingsByNormalizedMaker.has(normalizedMaker)) {
      spellingsByNormalizedMaker.set(normalizedMaker, maker);
    }
    addCount(
      mergedCounts,
      spellingsByNormalizedMaker.get(normalizedMaker),
      count,
    );
  }
  return mergedCounts;
}

/**
 * Totals the owned paints with a quantity above 0. Each breakdown is `[{key, count}]` and counts
 * distinct paints, so it sums to paintCount. key is null for an unknown paint or an empty maker.
 * @param {(catalogId: string) => object | undefined} getPaint
 */
export function calculateStatistics(ownedPaints, getPaint) {
  const countsByMaker = new Map();
  const countsByCategory = new Map();
  const countsByColorFamily = new Map();
  let paintCount = 0;
  let bottleCount = 0;

  for (const { catalogId, quantity } of ownedPaints) {
    if (quantity > 0) {
      const paint = getPaint(catalogId);
      paintCount += 1;
      bottleCount += quantity;
      addCount(countsByMaker, paint?.maker || null, 1);
      addCount(countsByCategory, paint?.category ?? null, 1);
      addCount(countsByColorFamily, paint?.colorFamily ?? null, 1);
    }
  }

  const maker = listCounts(mergeMakerSpellings(countsByMaker));
  return {
    paintCount,
    bottleCount,
    makerCount: maker.filter(({ key }) => key !== null).length,
    breakdowns: {
      maker,
      category: listCounts(countsByCategory),
      colorFamily: listCounts(countsByColorFamily),
    },
  };
}
