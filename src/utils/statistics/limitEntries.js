import { calculateSum } from '../collections/calculateSum';

/** Returns at most maxEntryCount `{label, count}` entries, summing any excess under otherLabel. */
export function limitEntries(entries, maxEntryCount, otherLabel) {
  if (entries.length <= maxEntryCount) {
    return entries;
  }
  const otherCounts = entries
    .slice(maxEntryCount - 1)
    .map(({ count }) => count);
  return [
    ...entries.slice(0, maxEntryCount - 1),
    { label: otherLabel, count: calculateSum(otherCounts) },
  ];
}
