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
  let group = [];
  paints.forEach(paint => {
    // The paints of a range are mostly adjacent, so few of them need a key.
    if (paint.range === group[0]?.range && paint.maker === group[0].maker) {
      group.push(paint);
    } else {
      const rangeKey = getRangeKey(paint);
      appendToGroup(paintsByRangeKey, rangeKey, paint);
      group = paintsByRangeKey.get(rangeKey);
    }
  });
  return Array.from(paintsByRangeKey.values(), describeRange).sort(
    (rangeA, rangeB) =>
      compareMakers(rangeA.maker, rangeB.maker) ||
      rangeB.isCore - rangeA.isCore ||
      rangeB.paints.length - rangeA.paints.length,
  );
}
