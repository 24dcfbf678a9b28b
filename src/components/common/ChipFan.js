import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { CHIP_FAN } from '../../utils/brand/chipFan';

export function ChipFan({ width = CHIP_FAN.width }) {
  const { colors } = useTheme();
  const { pivot } = CHIP_FAN;

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * CHIP_FAN.height) / CHIP_FAN.width}
      viewBox={`0 0 ${CHIP_FAN.width} ${CHIP_FAN.height}`}
    >
      {CHIP_FAN.chips.map(({ hex, angle }) => (
        <Path
          key={hex}
          d={CHIP_FAN.chipPath}
          fill={hex}
          stroke={colors.background}
          strokeWidth={CHIP_FAN.outlineWidth}
          transform={`rotate(${angle} ${pivot.x} ${pivot.y})`}
        />
      ))}
      <Circle
        cx={pivot.x}
        cy={pivot.y}
        r={CHIP_FAN.rivetRadius}
        fill={colors.background}
      />
    </Svg>
  );
}
