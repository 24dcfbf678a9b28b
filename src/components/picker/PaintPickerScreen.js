import { useContext, useState } from 'react';
import { PickerRequestContext } from '../../hooks/usePaintPicker';
import { EMPTY_FILTERS } from '../../utils/catalog/paintFilters';
import { MultiplePaintPicker } from './MultiplePaintPicker';
import { SinglePaintPicker } from './SinglePaintPicker';

/** Serves the request that usePaintPicker made. */
export function PaintPickerScreen() {
  const { latestRequest, keptFilters, setKeptFilters } =
    useContext(PickerRequestContext);
  // A screen above this one can open a second picker, which replaces latestRequest.
  const [request] = useState(latestRequest);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const Picker = request.isMultiple ? MultiplePaintPicker : SinglePaintPicker;

  return (
    <Picker
      request={request}
      filters={request.isBulkEntry ? keptFilters : filters}
      onChangeFilters={request.isBulkEntry ? setKeptFilters : setFilters}
    />
  );
}
