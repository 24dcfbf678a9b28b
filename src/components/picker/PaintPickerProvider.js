import { useMemo, useState } from 'react';
import {
  PickerRequestContext,
  SetPickerRequestContext,
} from '../../hooks/usePaintPicker';
import { EMPTY_FILTERS } from '../../utils/catalog/paintFilters';

/** Holds the request for the next picker, and the filters of bulk entry between openings. */
export function PaintPickerProvider({ children }) {
  const [latestRequest, setRequest] = useState(null);
  const [keptFilters, setKeptFilters] = useState(EMPTY_FILTERS);
  const contextValue = useMemo(
    () => ({ latestRequest, keptFilters, setKeptFilters }),
    [latestRequest, keptFilters],
  );

  return (
    <SetPickerRequestContext value={setRequest}>
      <PickerRequestContext value={contextValue}>
        {children}
      </PickerRequestContext>
    </SetPickerRequestContext>
  );
}
