import { useContext } from 'react';
import { PickerRequestContext } from '../../hooks/usePaintPicker';
import { MultiplePaintPicker } from './MultiplePaintPicker';
import { SinglePaintPicker } from './SinglePaintPicker';

/** Serves the request that usePaintPicker made. */
export function PaintPickerScreen() {
  const { request, keptFilters, setKeptFilters } =
    useContext(PickerRequestContext);

  return request.isMultiple ? (
    <MultiplePaintPicker
      request={request}
      filters={keptFilters}
      onChangeFilters={setKeptFilters}
    />
  ) : (
    <SinglePaintPicker request={request} />
  );
}
