import { createSlice } from '@reduxjs/toolkit';
import {
  allowNull,
  isBoolean,
  isHex,
  isString,
  requireArrayOf,
  requireOneOf,
} from '../utils/records/fieldRules';
import { exceedsFreeLimit, FREE_LIMITS } from '../utils/records/limits';
import { findInvalidField } from '../utils/records/validateRecords';
import {
  DEFAULT_POOL_OPTIONS,
  SEARCHABLE_PAINT_TYPES,
} from '../utils/search/selectPaintPool';
import { selectIsPremium } from './purchaseSlice';

export const TARGET_KINDS = ['paint', 'hex', 'image', 'standard'];
export const RECIPE_PAINT_COUNTS = [2, 3, 4];

export const searchOptionsSlice = createSlice({
  name: 'searchOptions',
  // Each target kind keeps its own value, so switching kinds discards nothing.
  initialState: {
    targetKind: 'hex',
    targetPaintId: null,
    colorText: '',
    imageHex: null,
    standardId: null,
    maxPaintCount: 3,
    ...DEFAULT_POOL_OPTIONS,
  },
  reducers: {
    setTargetKind(state, { payload: targetKind }) {
      state.targetKind = targetKind;
    },
    setImageTarget(state, { payload: hex }) {
      state.targetKind = 'image';
      state.imageHex = hex;
    },
    changeSearchOptions(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { setTargetKind, setImageTarget, changeSearchOptions } =
  searchOptionsSlice.actions;

export const selectSearchOptions = state => state.searchOptions;

/** The chosen paint count, capped for a free user. */
export function selectMaxPaintCount(state) {
  const { maxPaintCount } = state.searchOptions;
  return exceedsFreeLimit(
    'recipePaintCount',
    maxPaintCount,
    selectIsPremium(state),
  )
    ? FREE_LIMITS.recipePaintCount
    : maxPaintCount;
}

const SEARCH_OPTION_FIELDS = {
  targetKind: requireOneOf(TARGET_KINDS),
  targetPaintId: allowNull(isString),
  colorText: isString,
  imageHex: allowNull(isHex),
  standardId: allowNull(isString),
  maxPaintCount: requireOneOf(RECIPE_PAINT_COUNTS),
  paintTypes: requireArrayOf(requireOneOf(SEARCHABLE_PAINT_TYPES)),
  makers: requireArrayOf(isString),
  isOwnedOnly: isBoolean,
};

export function isValidSearchOptionsState(state) {
  return findInvalidField(state, SEARCH_OPTION_FIELDS) === null;
}
