import { createSlice } from '@reduxjs/toolkit';
import { INVENTORY_SORT_KEYS } from '../utils/inventory/sortKeys';
import { requireOneOf } from '../utils/records/fieldRules';
import { findInvalidField } from '../utils/records/validateRecords';

// Each layout remembers its own sort order.
const SORT_FIELDS_BY_LAYOUT = { list: 'listSortKey', grid: 'gridSortKey' };

export const SCAN_MODES = ['add', 'check'];

export const inventoryViewSlice = createSlice({
  name: 'inventoryView',
  initialState: {
    layout: 'list',
    listSortKey: 'maker',
    gridSortKey: 'colorFamily',
    scanMode: 'add',
  },
  reducers: {
    setInventoryLayout(state, { payload: layout }) {
      state.layout = layout;
    },
    setInventorySortKey(state, { payload: sortKey }) {
      state[SORT_FIELDS_BY_LAYOUT[state.layout]] = sortKey;
    },
    setScanMode(state, { payload: scanMode }) {
      state.scanMode = scanMode;
    },
  },
});

export const { setInventoryLayout, setInventorySortKey, setScanMode } =
  inventoryViewSlice.actions;

export const selectInventoryLayout = state => state.inventoryView.layout;
export const selectInventorySortKey = ({ inventoryView }) =>
  inventoryView[SORT_FIELDS_BY_LAYOUT[inventoryView.layout]];
export const selectScanMode = state => state.inventoryView.scanMode;

const INVENTORY_VIEW_FIELDS = {
  layout: requireOneOf(Object.keys(SORT_FIELDS_BY_LAYOUT)),
  listSortKey: requireOneOf(INVENTORY_SORT_KEYS),
  gridSortKey: requireOneOf(INVENTORY_SORT_KEYS),
  scanMode: requireOneOf(SCAN_MODES),
};

export function isValidInventoryViewState(state) {
  return findInvalidField(state, INVENTORY_VIEW_FIELDS) === null;
}
