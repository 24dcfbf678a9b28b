function appendPaintItems(items, paints) {
  paints.forEach((paint, index) =>
    items.push({
      type: 'paint',
      key: paint.id,
      catalogId: paint.id,
      isFirst: index === 0,
      isLast: index === paints.length - 1,
    }),
  );
}

function appendTileRowItems(items, paints, columnCount) {
  for (let start = 0; start < paints.length; start += columnCount) {
    const catalogIds = paints
      .slice(start, start + columnCount)
      .map(paint => paint.id);
    items.push({ type: 'tileRow', key: catalogIds[0], catalogIds });
  }
}

/**
 * Flattens the result of sortIntoSections into the items of a virtualized list.
 * @param unknownIds Owned ids that the catalog lacks. They form the last section.
 */
export function buildListItems({
  sections,
  unknownIds,
  sortKey,
  layout,
  columnCount,
}) {
  const isGrid = layout === 'grid';
  const items = [];

  function appendSection(headerFields, paints) {
    if (headerFields.groupKey !== null && paints.length > 0) {
      const key = `header:${headerFields.groupKind}:${headerFields.groupKey}`;
      items.push({ type: 'header', key, ...headerFields });
    }
    if (isGrid) {
      appendTileRowItems(items, paints, columnCount);
    } else {
      appendPaintItems(items, paints);
    }
  }

  if (isGrid && sortKey === 'colorFamily') {
    // The hues run on without headers, as on a color chart.
    appendSection(
      { groupKey: null },
      sections.flatMap(section => section.paints),
    );
  } else {
    sections.forEach(({ groupKey, paints }) =>
      appendSection({ groupKind: sortKey, groupKey }, paints),
    );
  }
  appendSection(
    { groupKind: 'unknown', groupKey: '' },
    unknownIds.map(id => ({ id })),
  );
  return items;
}
