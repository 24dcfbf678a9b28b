import Svg, { G, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SHELF_TOP = 98;
const BOTTLES = [
  { left: 18, height: 60, color: '#C9382F' },
  { left: 81, height: 74, color: '#E3B72D' },
  { left: 144, height: 60, color: '#2F6DB8' },
];

export function ShelfIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width={212} height={104}>
      {BOTTLES.map(({ left, height, color }) => (
        <G key={left} transform={`translate(${left} ${SHELF_TOP - height})`}>
          <Rect x={7} y={-23} width={36} height={21} rx={4} fill={color} />
          <Rect
            width={50}
            height={height}
            rx={12}
            fill={colors.surface}
            stroke={colors.border}
          />
          <Rect
            y={height * 0.3}
            width={50}
            height={23}
            fill={color}
            opacity={0.25}
          />
        </G>
      ))}
      <Rect
        y={SHELF_TOP + 1}
        width={212}
        height={5}
        rx={2.5}
        fill={colors.border}
      />
    </Svg>
  );
}
