import { combineReducers } from '@reduxjs/toolkit';
import { updateRecord } from '../utils/records/editRecords';
import { barcodeLinksReducer } from './barcodeLinksSlice';
import { customColorsReducer } from './customColorsSlice';
import { ownedPaintsReducer } from './ownedPaintsSlice';
import { purchaseReducer } from './purchaseSlice';
import { settingsReducer } from './settingsSlice';
import { sharedReducer } from './sharedReducer';
import { shoppingItemsReducer } from './shoppingItemsSlice';
import { userPaintsReducer } from './userPaintsSlice';

const slicesReducer = combineReducers({
  ownedPaints: ownedPaintsReducer,
  shoppingItems: shoppingItemsReducer,
  customColors: customColorsReducer,
  userPaints: userPaintsReducer,
  barcodeLinks: barcodeLinksReducer,
  settings: settingsReducer,
  purchase: purchaseReducer,
});

/** The part of the state that is written to storage before it is published. */
export const INITIAL_RECORD_STATE = slicesReducer(undefined, {
  type: 'records/initialize',
});
export const RECORD_KEYS = Object.keys(INITIAL_RECORD_STATE);

/** A deleted user paint that is owned again, for example through Mark bought, is no longer deleted. */
function restoreOwnedUserPaints(state) {
  const deletedIds = new Set(
    state.userPaints.filter(paint => paint.isDeleted).map(paint => paint.id),
  );
  if (deletedIds.size === 0) {
    return state;
  }
  const userPaints = state.ownedPaints
    .filter(({ catalogId }) => deletedIds.has(catalogId))
    .reduce(
      (paints, { catalogId }) =>
        updateRecord(paints, 'id', catalogId, () => ({ isDeleted: false })),
      state.userPaints,
    );
  return { ...state, userPaints };
}

/** @param recordState The RECORD_KEYS of the state. */
export function recordsReducer(recordState, action) {
  return restoreOwnedUserPaints(
    sharedReducer(slicesReducer(recordState, action), action),
  );
}
