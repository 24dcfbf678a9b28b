import { createSlice } from '@reduxjs/toolkit';
import { INVENTORY_SORT_KEYS } from '../utils/inventory/sortKeys';

export const INVENTORY_LAYOUTS = ['list', 'grid'];

export const inventoryViewSlice = createSlice({
  name: 'inventoryView',
  initialState: {
    layout: 'list',
    listSortKey: 'maker',
    gridSortKey: 'colorFamily',
  },
  reducers: {
    changeInventoryView(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { changeInventoryView } = inventoryViewSlice.actions;

export const selectInventoryView = state => state.inventoryView;

export function isValidInventoryViewState(state) {
  return (
    INVENTORY_LAYOUTS.includes(state?.layout) &&
    INVENTORY_SORT_KEYS.includes(state.listSortKey) &&
    INVENTORY_SORT_KEYS.includes(state.gridSortKey)
  );
}
