import { useCallback, useRef, useState } from 'react';

/**
 * Holds the picker's query. Spread `inputProps` on its field. While the field has focus,
 * `selectQueryText` selects the whole query, so that the next code replaces it.
 */
export function usePickerQuery(initialQuery = '') {
  const [query, setQuery] = useState(initialQuery);
  const [isTextSelected, setIsTextSelected] = useState(false);
  const isFocusedRef = useRef(false);

  const selectQueryText = useCallback(
    () => setIsTextSelected(isFocusedRef.current),
    [],
  );

  function changeQuery(text) {
    setIsTextSelected(false);
    setQuery(text);
  }

  return {
    query,
    changeQuery,
    selectQueryText,
    inputProps: {
      value: query,
      selection: isTextSelected ? { start: 0, end: query.length } : undefined,
      onChangeText: changeQuery,
      onSelectionChange: () => setIsTextSelected(false),
      onFocus() {
        isFocusedRef.current = true;
      },
      onBlur() {
        isFocusedRef.current = false;
      },
    },
  };
}
