import { distributePercents } from './distributePercents';

export const PRESETS = [
  { label: '50/50', parts: [1, 1] },
  { label: '2:1', parts: [2, 1] },
  { label: '3:1', parts: [3, 1] },
  { label: '1:1:1', parts: [1, 1, 1] },
  { label: '1:1:1:1', parts: [1, 1, 1, 1] },
];

/** @returns The entry of PRESETS that gives exactly these percents, or undefined. */
export function findMatchingPreset(percents) {
  return PRESETS.find(
    ({ parts }) => distributePercents(parts).join() === percents.join(),
  );
}
