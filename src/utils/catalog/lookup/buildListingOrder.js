import { visitInSlices } from '../createLazyIndex';
import { listRanges } from '../listRanges';
import { getCodeSortKey } from '../paintLabels';

const SLICE_LENGTH = 200;

function compareSortKeys({ sortKey: keyA }, { sortKey: keyB }) {
  if (keyA === keyB) {
    return 0;
  }
  return keyA < keyB ? -1 : 1;
}

/** Sorts paints by maker, range and code. See createLazyIndex. */
export function* buildListingOrder(paints) {
  const sortedPaints = [];
  for (const range of listRanges(paints)) {
    const entries = [];
    // Paints without a code are known by name.
    yield* visitInSlices(range.paints, SLICE_LENGTH, paint =>
      entries.push({
        paint,
        sortKey: getCodeSortKey(paint.code || paint.names.en),
      }),
    );
    entries
      .sort(compareSortKeys)
      .forEach(({ paint }) => sortedPaints.push(paint));
  }
  return sortedPaints;
}
