'worklet';

/** Lists every way to split `total` into partCount positive multiples of `step`. */
export function listRatios(partCount, step, total = 100) {
  if (partCount === 1) {
    return [[total]];
  }
  const ratios = [];
  for (let percent = step; percent < total; percent += step) {
    for (const rest of listRatios(partCount - 1, step, total - percent)) {
      ratios.push([percent, ...rest]);
    }
  }
  return ratios;
}

/** Calls `visit` with every subset of `items` that has `size` elements. */
export function visitCombinations(
  items,
  size,
  visit,
  startIndex = 0,
  prefix = [],
) {
  if (prefix.length === size) {
    visit(prefix);
    return;
  }
  for (let index = startIndex; index < items.length; index++) {
    visitCombinations(items, size, visit, index + 1, [...prefix, items[index]]);
  }
}

export function countCombinations(itemCount, size) {
  return size === 0
    ? 1
    : (countCombinations(itemCount - 1, size - 1) * itemCount) / size;
}
