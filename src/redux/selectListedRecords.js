import { selectOwnedPaints } from './ownedPaintsSlice';
import { selectShoppingItems } from './shoppingItemsSlice';

const RECORD_SELECTORS = {
  ownedPaints: selectOwnedPaints,
  shoppingItems: selectShoppingItems,
};

/** Selects the list that bulk entry adds to. `limitName` is 'ownedPaints' or 'shoppingItems'. */
export const selectListedRecords = (state, limitName) =>
  RECORD_SELECTORS[limitName](state);
