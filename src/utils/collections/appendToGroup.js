/** Appends item to the array that the Map `groups` holds for key, creating it if needed. */
export function appendToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group === undefined) {
    groups.set(key, [item]);
  } else {
    group.push(item);
  }
}
