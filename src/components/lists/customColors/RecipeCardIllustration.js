import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { COLOR_FAMILY_HEXES } from '../chartColors';

const { blue, green, yellow } = COLOR_FAMILY_HEXES;
const CARDS = [
  { hex: yellow, transform: 'translate(4 24) rotate(-12)' },
  { hex: blue, transform: 'translate(112 9) rotate(12)' },
  { hex: green, transform: 'translate(58 12)' },
];

export function RecipeCardIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width={188} height={124} viewBox="0 0 188 124">
      {CARDS.map(({ hex, transform }) => (
        <G key={hex} transform={transform}>
          <Rect
            width={72}
            height={96}
            rx={12}
            fill={colors.selectedFill}
            stroke={colors.border}
          />
          <Rect x={6} y={6} width={60} height={54} rx={8} fill={hex} />
          <Path
            d="M12 72h40M12 83h24"
            stroke={colors.border}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
