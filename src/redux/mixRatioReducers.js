// The case reducers of mixSlice that change percents and locks, but not the paints.
import { current } from '@reduxjs/toolkit';
import {
  findComponent,
  hasPaint,
  moveComponent,
} from '../utils/ratios/rebalance';

const omitId = (catalogIds, omittedId) =>
  catalogIds.filter(catalogId => catalogId !== omittedId);

export function applyRatio(state, { components, lockedIds }) {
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

export const ratioReducers = {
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
};
