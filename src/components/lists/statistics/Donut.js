import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import {
  calculateSliceAngles,
  DONUT_SIZE,
  getSlicePath,
} from '../../../utils/statistics/donutGeometry';
import { OUTLINE_OPACITY } from '../chartColors';

/** Draws `slices` (`[{count, fill, fillOpacity?}]`). Decorative: a legend gives the values. */
export function Donut({ slices, size }) {
  const { colors } = useTheme();
  const angles = calculateSliceAngles(slices.map(({ count }) => count));

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${DONUT_SIZE} ${DONUT_SIZE}`}
    >
      {slices.map(({ fill, fillOpacity }, index) => (
        <Path
          key={index}
          d={getSlicePath(angles[index])}
          fill={fill}
          fillOpacity={fillOpacity}
          stroke={colors.outline}
          strokeOpacity={OUTLINE_OPACITY}
          strokeWidth={0.8}
        />
      ))}
    </Svg>
  );
}
