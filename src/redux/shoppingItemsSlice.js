import { createAction } from '@reduxjs/toolkit';
import { createTimestamp } from '../utils/records/createTimestamp';
import { createUuid } from '../utils/records/createUuid';
import {
  addQuantities,
  removeRecords,
  updateRecord,
} from '../utils/records/editRecords';
import { createPlainReducer } from './createPlainReducer';

/** Adds one bottle of each paint. An item that is already listed keeps its source. */
export const addShoppingItems = createAction(
  'shoppingItems/add',
  ({ catalogIds, source }) => ({
    payload: catalogIds.map(catalogId => ({
      id: createUuid(),
      catalogId,
      quantity: 1,
      checked: false,
      source,
      addedAt: createTimestamp(),
    })),
  }),
);
export const changeShoppingQuantity = createAction(
  'shoppingItems/changeQuantity',
);
export const setShoppingItemChecked = createAction('shoppingItems/setChecked');
export const deleteShoppingItem = createAction('shoppingItems/delete');

export const shoppingItemsReducer = createPlainReducer([], {
  [addShoppingItems.type]: addQuantities,
  [changeShoppingQuantity.type]: (items, { catalogId, delta }) =>
    updateRecord(items, 'catalogId', catalogId, ({ quantity }) => ({
      quantity: Math.max(quantity + delta, 1),
    })),
  [setShoppingItemChecked.type]: (items, { catalogId, checked }) =>
    updateRecord(items, 'catalogId', catalogId, () => ({ checked })),
  [deleteShoppingItem.type]: (items, catalogId) =>
    removeRecords(items, item => item.catalogId === catalogId),
});

export const selectShoppingItems = state => state.shoppingItems;
