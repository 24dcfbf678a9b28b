import { calculateSum } from '../collections/calculateSum';
import {
  MAX_PAINT_COUNT,
  MIN_PAINT_COUNT,
  MIN_PERCENT,
  TOTAL_PERCENT,
} from './ratioLimits';

const isValidComponent = component =>
  typeof component?.catalogId === 'string' &&
  Number.isInteger(component.percent) &&
  component.percent >= MIN_PERCENT;

/** Checks an untrusted {components, lockedIds}: 2 to 4 distinct paints that total 100%. */
export function isValidRatio(ratio) {
  const { components, lockedIds } = ratio ?? {};
  if (!Array.isArray(components) || !components.every(isValidComponent)) {
    return false;
  }
  const catalogIds = new Set(components.map(({ catalogId }) => catalogId));
  return (
    catalogIds.size === components.length &&
    components.length >= MIN_PAINT_COUNT &&
    components.length <= MAX_PAINT_COUNT &&
    calculateSum(components.map(({ percent }) => percent)) === TOTAL_PERCENT &&
    Array.isArray(lockedIds) &&
    lockedIds.every(catalogId => catalogIds.has(catalogId))
  );
}
