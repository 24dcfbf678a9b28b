import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../utils/theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

/** A ListRow that toggles wherever it is pressed. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: THUMB_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.accent : colors.fill },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onAccent : colors.outline },
              thumbStyle,
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
