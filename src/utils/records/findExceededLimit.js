import { FREE_LIMITS } from './limits';

export const LIMITED_COLLECTIONS = [
  'ownedPaints',
  'customColors',
  'shoppingItems',
];

/** @returns {string | null} The collection that would grow past its free limit. */
export function findExceededLimit(state, nextState) {
  if (state.purchase.premium) {
    return null;
  }
  const limitName = LIMITED_COLLECTIONS.find(
    name =>
      nextState[name].length > Math.max(FREE_LIMITS[name], state[name].length),
  );
  return limitName ?? null;
}
