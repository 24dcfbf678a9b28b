import { appendToGroup } from '../collections/appendToGroup';
import { compareMakers } from './makers';
import { getRangeKey } from './paintFilters';

function describeRange(paints) {
  const { maker, range } = paints[0];
  const isCore = paints.some(paint => paint.isCore);
  return { key: getRangeKey(paints[0]), maker, range, isCore, paints };
}

/**
 * Groups paints by range, in listing order: by maker, then core ranges, then larger ranges.
 * @returns {{key: string, maker: string, range: string, isCore: boolean, paints: object[]}[]}
 */
export function listRanges(paints) {
  const paintsByRangeKey = new Map();
  paints.forEach(paint =>
    appendToGroup(paintsByRangeKey, getRangeKey(paint), paint),
  );
  return Array.from(paintsByRangeKey.values(), describeRange).sort(
    (rangeA, rangeB) =>
      compareMakers(rangeA.maker, rangeB.maker) ||
      rangeB.isCore - rangeA.isCore ||
      rangeB.paints.length - rangeA.paints.length,
  );
}
