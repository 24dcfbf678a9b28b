/**
 * Wraps an index builder: a generator that yields between slices of work and returns the index.
 * `buildSlice` runs one slice and returns true once the index is complete.
 * `getIndex` first runs every remaining slice.
 */
export function createLazyIndex(builder) {
  let step = { done: false };

  function buildSlice() {
    if (!step.done) {
      step = builder.next();
    }
    return step.done;
  }

  function getIndex() {
    while (!step.done) {
      buildSlice();
    }
    return step.value;
  }

  return { buildSlice, getIndex, isBuilt: () => step.done };
}

/** Calls visitItem(item, index) for all items, and yields after each sliceLength of them. */
export function* visitInSlices(items, sliceLength, visitItem) {
  for (let start = 0; start < items.length; start += sliceLength) {
    items
      .slice(start, start + sliceLength)
      .forEach((item, offset) => visitItem(item, start + offset));
    yield;
  }
}
