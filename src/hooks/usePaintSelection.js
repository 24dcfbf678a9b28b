import { useCallback, useState } from 'react';

/** Holds the Set of selected paint ids, in the order of selection. */
export function usePaintSelection() {
  const [selectedIds, setSelectedIds] = useState(() => new Set());

  const togglePaint = useCallback(paint => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(paint.id)) {
        nextIds.add(paint.id);
      }
      return nextIds;
    });
  }, []);

  function setPaintsSelected(paints, isSelected) {
    const nextIds = new Set(selectedIds);
    paints.forEach(({ id }) =>
      isSelected ? nextIds.add(id) : nextIds.delete(id),
    );
    setSelectedIds(nextIds);
  }

  return {
    selectedIds,
    togglePaint,
    setPaintsSelected,
    clearSelection: () => setSelectedIds(new Set()),
  };
}
