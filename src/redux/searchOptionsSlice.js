import { createSlice } from '@reduxjs/toolkit';
import { FREE_LIMITS } from '../utils/records/limits';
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
  return selectIsPremium(state)
    ? maxPaintCount
    : Math.min(maxPaintCount, FREE_LIMITS.recipePaintCount);
}

const isString = value => typeof value === 'string';
const isOptionalString = value => value === null || isString(value);

export function isValidSearchOptionsState(state) {
  return (
    TARGET_KINDS.includes(state?.targetKind) &&
    isOptionalString(state.targetPaintId) &&
    isString(state.colorText) &&
    (state.imageHex === null || /^#[0-9A-F]{6}$/.test(state.imageHex)) &&
    isOptionalString(state.standardId) &&
    RECIPE_PAINT_COUNTS.includes(state.maxPaintCount) &&
    Array.isArray(state.paintTypes) &&
    state.paintTypes.every(type => SEARCHABLE_PAINT_TYPES.includes(type)) &&
    Array.isArray(state.makers) &&
    state.makers.every(isString) &&
    typeof state.isOwnedOnly === 'boolean'
  );
}
