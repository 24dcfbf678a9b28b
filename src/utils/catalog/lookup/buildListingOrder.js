import { visitInSlices } from '../createLazyIndex';
import { listRanges } from '../listRanges';
import { comparePaintCodes, getCodeSortKey } from '../paintLabels';

const SLICE_LENGTH = 200;

// Paints without a code are known by name.
function getSortLabel(paint) {
  return paint.code || paint.names.en;
}

/** Sorts paints by maker, range and code. See createLazyIndex. */
export function* buildListingOrder(paints) {
  // Caches the sort keys, so that sorting the largest range fits in one slice.
  yield* visitInSlices(paints, SLICE_LENGTH, paint =>
    getCodeSortKey(getSortLabel(paint)),
  );
  const ranges = listRanges(paints);
  yield;
  yield* visitInSlices(ranges, 1, range =>
    range.paints.sort((paintA, paintB) =>
      comparePaintCodes(getSortLabel(paintA), getSortLabel(paintB)),
    ),
  );
  return ranges.flatMap(range => range.paints);
}
