import { calculateHexDeltaE } from '../color/deltaE';
import { findNamedStandards } from './findNamedStandards';

/** @returns {{paint: object, deltaE: number}[]} The paints whose name states `standard`, closest first. */
export function findPaintsSoldAs(paints, standard) {
  return paints
    .filter(
      ({ names, hex }) =>
        names.en.includes(standard.number) &&
        hex &&
        findNamedStandards(names.en, [standard]).length > 0,
    )
    .map(paint => ({
      paint,
      deltaE: calculateHexDeltaE(standard.hex, paint.hex),
    }))
    .sort((matchA, matchB) => matchA.deltaE - matchB.deltaE);
}
