// `describePaint(catalogId)` returns a paint's label in the app's language. Names are joined
// here, not interpolated by i18next, so that they are shared exactly as typed.

/** Returns one line for each item, in the given order, below `heading`. */
export function formatShoppingList({ heading, items, describePaint }) {
  const itemLines = items.map(
    ({ catalogId, quantity, checked }) =>
      `${checked ? '[x]' : '[ ]'} ${quantity} × ${describePaint(catalogId)}`,
  );
  return [heading, ...itemLines].join('\n');
}

/** Returns the name and HEX of a custom color, then one line for each component. */
export function formatCustomColor({ color, describePaint }) {
  const componentLines = color.components.map(
    ({ catalogId, percent }) => `${percent}% ${describePaint(catalogId)}`,
  );
  return [`${color.name} (${color.hex})`, ...componentLines].join('\n');
}
