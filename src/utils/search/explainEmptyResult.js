/**
 * Names the reason that a complete search of `pool` found no recipe.
 * @returns {'solvents' | 'tooFewOwned' | 'tooFewPaints'}
 */
export function explainEmptyResult(pool, { isOwnedOnly }) {
  // Any two paints of one solvent form a recipe, so these paints all differ in solvent.
  if (pool.length >= 2) {
    return 'solvents';
  }
  return isOwnedOnly ? 'tooFewOwned' : 'tooFewPaints';
}
