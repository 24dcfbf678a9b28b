const TICK_INTERVALS_ML = [
  0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 25, 50, 100,
];
const MAX_FILLED_TICK_COUNT = 8;

/** Chooses round graduations for a cup that holds volumeMl below its top tick. */
export function getCupScale(volumeMl) {
  const intervalMl = TICK_INTERVALS_ML.find(
    interval => volumeMl <= interval * MAX_FILLED_TICK_COUNT,
  );
  const tickCount = Math.ceil(volumeMl / intervalMl);
  return { intervalMl, tickCount };
}
