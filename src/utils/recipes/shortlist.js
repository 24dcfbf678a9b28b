'worklet';

/** Creates a list of the `capacity` items with the lowest cost, in ascending order. */
export function createShortlist(capacity) {
  return { capacity, items: [], costs: [], maxCost: Infinity };
}

/** Adds an item whose cost is below shortlist.maxCost. */
export function addToShortlist(shortlist, item, cost) {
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
