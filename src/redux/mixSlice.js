import { createSlice, current } from '@reduxjs/toolkit';
import { DROP_COUNT_RANGE, THINNER_RATIOS } from '../utils/drops/dropLimits';
import { distributePercents } from '../utils/ratios/distributePercents';
import { isValidRatio } from '../utils/ratios/isValidRatio';
import { MAX_PAINT_COUNT, MIN_PAINT_COUNT } from '../utils/ratios/ratioLimits';
import {
  appendComponent,
  getMaxPercent,
  moveComponent,
  removeComponent,
} from '../utils/ratios/rebalance';
import { selectCustomColors } from './customColorsSlice';

const findComponent = ({ components }, catalogId) =>
  components.find(component => component.catalogId === catalogId);

const hasPaint = (state, catalogId) =>
  findComponent(state, catalogId) !== undefined;

const omitId = (catalogIds, omittedId) =>
  catalogIds.filter(catalogId => catalogId !== omittedId);

function applyRatio(state, { components, lockedIds }) {
  state.components = components;
  state.lockedIds = lockedIds;
  state.adjustment = null;
}

/** Rebalances from the start of the adjustment, so rounding errors do not accumulate. */
function adjustPercent(state, catalogId, percent) {
  const { components, lockedIds, adjustment } = current(state);
  const startRatio =
    adjustment?.catalogId === catalogId
      ? adjustment.startRatio
      : { components, lockedIds };
  applyRatio(state, moveComponent(startRatio, catalogId, percent));
  state.adjustment = { catalogId, startRatio };
}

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
      { catalogId: 'mr-hobby/sky-blue-mr-color', percent: 67 },
      { catalogId: 'mr-hobby/neutral-gray-mr-color', percent: 33 },
    ],
    lockedIds: [],
    // The drag or run of taps in progress: {catalogId, startRatio}.
    adjustment: null,
    // The custom color that this mix was opened from.
    customColorId: null,
    dropCount: 20,
    thinnerRatio: 0,
  },
  reducers: {
    resetAdjustment(state) {
      state.adjustment = null;
    },
    dragPercent(state, { payload: { catalogId, percent } }) {
      if (hasPaint(state, catalogId)) {
        adjustPercent(state, catalogId, percent);
      }
    },
    stepPercent(state, { payload: { catalogId, delta } }) {
      const component = findComponent(state, catalogId);
      if (component) {
        adjustPercent(state, catalogId, component.percent + delta);
      }
    },
    enterPercent(state, { payload: { catalogId, percent } }) {
      if (hasPaint(state, catalogId)) {
        applyRatio(state, moveComponent(state, catalogId, percent));
        state.lockedIds = [...omitId(state.lockedIds, catalogId), catalogId];
      }
    },
    toggleLock(state, { payload: catalogId }) {
      if (!hasPaint(state, catalogId)) {
        return;
      }
      state.lockedIds = state.lockedIds.includes(catalogId)
        ? omitId(state.lockedIds, catalogId)
        : [...state.lockedIds, catalogId];
      state.adjustment = null;
    },
    addPaint(state, { payload: catalogId }) {
      const hasFreeSlot = state.components.length < MAX_PAINT_COUNT;
      if (hasFreeSlot && !hasPaint(state, catalogId)) {
        applyRatio(state, appendComponent(state, catalogId));
      }
    },
    removePaint(state, { payload: catalogId }) {
      const hasSpareSlot = state.components.length > MIN_PAINT_COUNT;
      if (hasSpareSlot && hasPaint(state, catalogId)) {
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

export function isValidMixState(state) {
  return (
    isValidRatio(state) &&
    (state.adjustment === null || isValidRatio(state.adjustment?.startRatio)) &&
    (state.customColorId === null || typeof state.customColorId === 'string') &&
    Number.isInteger(state.dropCount) &&
    state.dropCount >= DROP_COUNT_RANGE.min &&
    state.dropCount <= DROP_COUNT_RANGE.max &&
    THINNER_RATIOS.includes(state.thinnerRatio)
  );
}
