import { exceedsFreeLimit } from './limits';

export const LIMITED_COLLECTIONS = [
  'ownedPaints',
  'customColors',
  'shoppingItems',
];

/** @returns {string | null} The collection that would grow past its free limit. */
export function findExceededLimit(state, nextState) {
  const limitName = LIMITED_COLLECTIONS.find(
    name =>
      nextState[name].length > state[name].length &&
      exceedsFreeLimit(name, nextState[name].length, state.purchase.premium),
  );
  return limitName ?? null;
}
