import { useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';

const DIGIT_WIDTH = 11;

/** A typed number inside a Stepper, at least `digitCount` digits wide. A tap on `suffix` focuses it too. */
export function StepperInput({
  suffix,
  digitCount,
  isInvalid,
  value,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef(null);
  const color = isInvalid ? colors.danger : colors.text;
  const visibleDigitCount =
    value.length > digitCount ? digitCount + 1 : digitCount;
  const width =
    visibleDigitCount * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={styles.field}
    >
      <AppTextInput
        ref={inputRef}
        selectTextOnFocus
        returnKeyType="done"
        value={value}
        style={[
          styles.input,
          { color, width, textAlign: suffix ? 'right' : 'center' },
        ]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText aria-hidden variant="bodyStrong" color={color}>
          {suffix}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONTS.semibold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
  },
});
