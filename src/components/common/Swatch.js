import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { StyleSheet } from 'react-native';
import { ColorSurface } from './ColorSurface';
import { Icon } from './Icon';

const RADIUS_RATIO = 0.28;

/** A square sample of `paint` or `hex`. A colorless or unknown product shows an icon. */
export function Swatch({ paint, hex = paint?.hex, size = 44 }) {
  return (
    <ColorSurface
      paint={paint}
      hex={hex}
      radius={size * RADIUS_RATIO}
      style={[styles.swatch, { width: size, height: size }]}
    >
      {!hex && (
        <Icon
          icon={paint ? FlaskConical : CircleQuestionMark}
          size={size * 0.45}
          color="textSecondary"
        />
      )}
    </ColorSurface>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center' },
});
