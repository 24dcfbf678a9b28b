import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { COLOR_FAMILY_HEXES } from '../chartColors';

const BOTTLES = [
  { hex: COLOR_FAMILY_HEXES.red, transform: 'translate(34 22) rotate(-12)' },
  { hex: COLOR_FAMILY_HEXES.blue, transform: 'translate(109 14) rotate(12)' },
  { hex: COLOR_FAMILY_HEXES.yellow, transform: 'translate(71 2)' },
];

export function BasketIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width={180} height={128} viewBox="0 0 180 128">
      {BOTTLES.map(({ hex, transform }) => (
        <G key={hex} transform={transform}>
          <Rect x={5} width={28} height={16} rx={3} fill={hex} />
          <Rect
            y={18}
            width={38}
            height={56}
            rx={9}
            fill={colors.selectedFill}
            stroke={colors.border}
          />
          <Rect y={32} width={38} height={18} fill={hex} opacity={0.3} />
        </G>
      ))}
      <Path
        d="M24 68h132l-11 48q-2 10-13 10H48q-11 0-13-10z"
        fill={colors.fill}
        stroke={colors.border}
      />
      <Path
        d="M54 86l3 26M78 86l1 26M102 86l-1 26M126 86l-3 26"
        stroke={colors.background}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Rect
        x={14}
        y={62}
        width={152}
        height={11}
        rx={5.5}
        fill={colors.outline}
      />
    </Svg>
  );
}
