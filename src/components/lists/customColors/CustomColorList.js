import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCustomColors } from '../../../redux/customColorsSlice';
import { RecordList } from '../RecordList';
import { CustomColorRow } from './CustomColorRow';
import { CustomColorsEmptyState } from './CustomColorsEmptyState';

const getColorId = color => color.id;

export function CustomColorList() {
  const customColors = useSelector(selectCustomColors);
  const newestFirstColors = useMemo(
    () => [...customColors].reverse(),
    [customColors],
  );

  if (customColors.length === 0) {
    return <CustomColorsEmptyState />;
  }

  return (
    <RecordList
      records={newestFirstColors}
      limitName="customColors"
      getKey={getColorId}
      renderRecord={color => <CustomColorRow color={color} />}
    />
  );
}
