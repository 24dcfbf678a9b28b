import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SAND = '#C2A565';
const GREEN = '#5B6B3A';
const BROWN = '#7A4A32';

/** A camouflage pattern under the loupe. */
export function SamplerIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width={168} height={124} viewBox="0 0 168 124">
      <Defs>
        <ClipPath id="samplerPhoto">
          <Rect y={24} width={148} height={100} rx={18} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#samplerPhoto)">
        <Rect y={24} width={148} height={100} fill={SAND} />
        <Path
          d="M0 62C18 66 26 44 20 24H52C60 48 44 62 34 78S12 98 0 96Z"
          fill={BROWN}
        />
        <Path
          d="M44 124C46 100 70 96 76 74S84 36 98 24H132C116 44 118 66 108 86S82 108 82 124Z"
          fill={GREEN}
        />
        <Path d="M118 124C118 106 134 104 148 88V124Z" fill={BROWN} />
      </G>
      <Circle
        cx={90}
        cy={86}
        r={7}
        fill="none"
        stroke="white"
        strokeWidth={2.5}
      />
      <Circle
        cx={130}
        cy={38}
        r={35}
        fill={GREEN}
        stroke={colors.background}
        strokeWidth={6}
      />
      <Rect
        x={117}
        y={25}
        width={26}
        height={26}
        rx={3}
        fill="none"
        stroke="white"
        strokeWidth={2.5}
      />
    </Svg>
  );
}
