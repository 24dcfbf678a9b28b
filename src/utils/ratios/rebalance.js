// A ratio is {components: [{catalogId, percent}], lockedIds}, with the oldest lock first.
import { calculateSum } from '../collections/calculateSum';
import { distributePercents } from './distributePercents';
import { MIN_PERCENT, TOTAL_PERCENT } from './ratioLimits';

const getPercents = components => components.map(({ percent }) => percent);

export const findComponent = ({ components }, catalogId) =>
  components.find(component => component.catalogId === catalogId);

export const hasPaint = (ratio, catalogId) =>
  findComponent(ratio, catalogId) !== undefined;

function omitComponents(components, catalogIds) {
  return components.filter(({ catalogId }) => !catalogIds.includes(catalogId));
}

/** Releases the oldest lock other than movedId's if no other slot could compensate. */
function releaseBlockingLock({ components, lockedIds }, movedId) {
  if (omitComponents(components, [...lockedIds, movedId]).length > 0) {
    return lockedIds;
  }
  const oldestId = lockedIds.find(catalogId => catalogId !== movedId);
  return lockedIds.filter(catalogId => catalogId !== oldestId);
}

/** Scales the components outside fixedIds so that all percents total 100. */
function scaleComponents(components, fixedIds) {
  const freeComponents = omitComponents(components, fixedIds);
  const weights = getPercents(freeComponents);
  const fixedPercent =
    calculateSum(getPercents(components)) - calculateSum(weights);
  const percents = distributePercents(weights, TOTAL_PERCENT - fixedPercent);
  return components.map(component => {
    const freeIndex = freeComponents.indexOf(component);
    return freeIndex < 0
      ? component
      : { ...component, percent: percents[freeIndex] };
  });
}

/** Returns the highest percent for movedId that leaves every other unlocked slot at least 1. */
export function getMaxPercent(ratio, movedId) {
  const lockedIds = releaseBlockingLock(ratio, movedId);
  const reservedPercents = omitComponents(ratio.components, [movedId]).map(
    ({ catalogId, percent }) =>
      lockedIds.includes(catalogId) ? percent : MIN_PERCENT,
  );
  return TOTAL_PERCENT - calculateSum(reservedPercents);
}

/** Sets movedId to the nearest allowed percent and rebalances the unlocked slots. */
export function moveComponent(ratio, movedId, requestedPercent) {
  const lockedIds = releaseBlockingLock(ratio, movedId);
  const percent = Math.min(
    Math.max(requestedPercent, MIN_PERCENT),
    getMaxPercent(ratio, movedId),
  );
  const components = ratio.components.map(component =>
    component.catalogId === movedId ? { ...component, percent } : component,
  );
  return {
    components: scaleComponents(components, [...lockedIds, movedId]),
    lockedIds,
  };
}

/** Appends addedId with an equal share of the unlocked percent, releasing locks until one exists. */
export function appendComponent({ components, lockedIds }, addedId) {
  const freePercents = getPercents(omitComponents(components, lockedIds));
  const freePercent = calculateSum(freePercents);
  if (freePercent < (freePercents.length + 1) * MIN_PERCENT) {
    return appendComponent(
      { components, lockedIds: lockedIds.slice(1) },
      addedId,
    );
  }
  const meanPercent = freePercent / freePercents.length;
  return {
    components: scaleComponents(
      [...components, { catalogId: addedId, percent: meanPercent }],
      lockedIds,
    ),
    lockedIds,
  };
}

/** Removes removedId and shares its percent among the unlocked slots. */
export function removeComponent(ratio, removedId) {
  const lockedIds = releaseBlockingLock(ratio, removedId).filter(
    catalogId => catalogId !== removedId,
  );
  const components = omitComponents(ratio.components, [removedId]);
  return { components: scaleComponents(components, lockedIds), lockedIds };
}
