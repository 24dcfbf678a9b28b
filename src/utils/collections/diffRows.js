// A larger change, such as an import, replaces the list without animation.
const MAX_CHANGED_ROW_COUNT = 12;

/**
 * Compares two lists of `{key}` rows.
 * @returns {{rows: object[], addedKeys: Set<string>} | null} `rows` is nextRows with a
 *   `{key, type: 'removed'}` row at the index of each removed one. Null when nothing should animate.
 */
export function diffRows(previousRows, nextRows) {
  const countDifference = Math.abs(nextRows.length - previousRows.length);
  if (countDifference === 0 || countDifference > MAX_CHANGED_ROW_COUNT) {
    return null;
  }

  const addedKeys = new Set(nextRows.map(row => row.key));
  const rows = [...nextRows];
  previousRows.forEach(({ key }, index) => {
    const isRetained = addedKeys.delete(key);
    if (!isRetained) {
      rows.splice(index, 0, { key, type: 'removed' });
    }
  });
  return { rows, addedKeys };
}
