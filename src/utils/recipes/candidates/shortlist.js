'worklet';

/**
 * Creates a list of the `capacity` items with the lowest cost, in ascending
 * order. Only an item whose cost is below maxCost can enter.
 */
export function createShortlist(capacity) {
  const maxCost = capacity > 0 ? Infinity : -Infinity;
  return { capacity, items: [], costs: [], maxCost };
}

export function addToShortlist(shortlist, item, cost) {
  if (cost >= shortlist.maxCost) {
    return;
  }
  const { capacity, items, costs } = shortlist;
  let index = items.length < capacity ? items.length : capacity - 1;
  while (index > 0 && costs[index - 1] > cost) {
    items[index] = items[index - 1];
    costs[index] = costs[index - 1];
    index--;
  }
  items[index] = item;
  costs[index] = cost;
  if (items.length === capacity) {
    shortlist.maxCost = costs[capacity - 1];
  }
}
