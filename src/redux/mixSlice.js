import { createSlice } from '@reduxjs/toolkit';
import {
  AMOUNT_UNITS,
  isValidDropCount,
  THINNER_RATIOS,
} from '../utils/drops/dropLimits';
import { distributePercents } from '../utils/ratios/distributePercents';
import { isValidRatio } from '../utils/ratios/isValidRatio';
import { MAX_PAINT_COUNT, MIN_PAINT_COUNT } from '../utils/ratios/ratioLimits';
import {
  appendComponent,
  findComponent,
  getMaxPercent,
  hasPaint,
  removeComponent,
} from '../utils/ratios/rebalance';
import { allowNull, isString, requireOneOf } from '../utils/records/fieldRules';
import { findInvalidField } from '../utils/records/validateRecords';
import { selectCustomColors } from './customColorsSlice';
import { applyRatio, ratioReducers } from './mixRatioReducers';

function replaceSlotPaint(state, previousId, catalogId) {
  if (hasPaint(state, catalogId)) {
    return;
  }
  const replaceId = id => (id === previousId ? catalogId : id);
  applyRatio(state, {
    components: state.components.map(component => ({
      catalogId: replaceId(component.catalogId),
      percent: component.percent,
    })),
    lockedIds: state.lockedIds.map(replaceId),
  });
}

export const mixSlice = createSlice({
  name: 'mix',
  initialState: {
    components: [
      { catalogId: 'tamiya/light-blue-acrylics-mini-flat', percent: 67 },
      { catalogId: 'tamiya/dark-yellow-acrylics-mini-flat', percent: 33 },
    ],
    lockedIds: [],
    // The drag or run of taps in progress: {catalogId, startRatio}.
    adjustment: null,
    // The custom color that this mix was opened from.
    customColorId: null,
    dropCount: 20,
    amountUnit: 'drops',
    thinnerRatio: 0,
  },
  reducers: {
    ...ratioReducers,
    addPaint(state, { payload: catalogId }) {
      const isBelowMaximum = state.components.length < MAX_PAINT_COUNT;
      if (isBelowMaximum && !hasPaint(state, catalogId)) {
        applyRatio(state, appendComponent(state, catalogId));
      }
    },
    removePaint(state, { payload: catalogId }) {
      const isAboveMinimum = state.components.length > MIN_PAINT_COUNT;
      if (isAboveMinimum && hasPaint(state, catalogId)) {
        applyRatio(state, removeComponent(state, catalogId));
      }
    },
    replacePaint(state, { payload: { previousId, catalogId } }) {
      replaceSlotPaint(state, previousId, catalogId);
    },
    startFromPaint(state, { payload: catalogId }) {
      replaceSlotPaint(state, state.components[0].catalogId, catalogId);
      state.customColorId = null;
    },
    applyParts(state, { payload: { catalogIds, parts } }) {
      const components = distributePercents(parts).map((percent, index) => ({
        catalogId: catalogIds[index],
        percent,
      }));
      applyRatio(state, { components, lockedIds: [] });
    },
    loadRecipe(state, { payload: { components, customColorId = null } }) {
      applyRatio(state, {
        components: components.map(({ catalogId, percent }) => ({
          catalogId,
          percent,
        })),
        lockedIds: [],
      });
      state.customColorId = customColorId;
    },
    restoreMix(state, { payload: previousMix }) {
      applyRatio(state, previousMix);
      state.customColorId = previousMix.customColorId;
    },
    detachCustomColor(state) {
      state.customColorId = null;
    },
    setDropCount(state, { payload: dropCount }) {
      state.dropCount = dropCount;
    },
    setAmountUnit(state, { payload: amountUnit }) {
      state.amountUnit = amountUnit;
    },
    setThinnerRatio(state, { payload: thinnerRatio }) {
      state.thinnerRatio = thinnerRatio;
    },
  },
});

export const {
  resetAdjustment,
  dragPercent,
  stepPercent,
  enterPercent,
  toggleLock,
  addPaint,
  removePaint,
  replacePaint,
  startFromPaint,
  applyParts,
  loadRecipe,
  restoreMix,
  detachCustomColor,
  setDropCount,
  setAmountUnit,
  setThinnerRatio,
} = mixSlice.actions;

export const selectMix = state => state.mix;

export const selectOpenedCustomColor = state =>
  selectCustomColors(state).find(({ id }) => id === state.mix.customColorId);

export const selectPercent = (state, catalogId) =>
  findComponent(state.mix, catalogId)?.percent;

export const selectMaxPercent = (state, catalogId) =>
  getMaxPercent(state.mix, catalogId);

export const selectIsLimitedByLock = (state, catalogId) =>
  selectMaxPercent(state, catalogId) <
  getMaxPercent({ ...state.mix, lockedIds: [] }, catalogId);

const MIX_FIELDS = {
  adjustment: allowNull(adjustment => isValidRatio(adjustment?.startRatio)),
  customColorId: allowNull(isString),
  dropCount: isValidDropCount,
  amountUnit: requireOneOf(AMOUNT_UNITS),
  thinnerRatio: requireOneOf(THINNER_RATIOS),
};

export function isValidMixState(state) {
  return isValidRatio(state) && findInvalidField(state, MIX_FIELDS) === null;
}
