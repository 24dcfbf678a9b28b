import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONTS, MIN_TOUCH_SIZE } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';

/** A typed number inside a Stepper, at least `digitCount` digits wide. A tap on `suffix` focuses it too. */
export function StepperInput({
  suffix,
  digitCount,
  isInvalid,
  value,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const color = isInvalid ? colors.danger : colors.text;
  const visibleDigitCount =
    value.length > digitCount ? digitCount + 1 : digitCount;

  // Invisible digits give the input its width at any text size.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={styles.field}
    >
      <View style={styles.digits}>
        <AppText
          aria-hidden
          variant="bodyStrong"
          isTabular
          style={styles.spacer}
        >
          {'0'.repeat(visibleDigitCount)}
        </AppText>
        <AppTextInput
          ref={inputRef}
          selectTextOnFocus
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          value={value}
          style={[
            styles.input,
            { color, textAlign: suffix ? 'right' : 'center' },
          ]}
          {...inputProps}
        />
      </View>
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
  digits: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  spacer: { opacity: 0, paddingHorizontal: 1.5 },
  input: {
    position: 'absolute',
    width: '100%',
    height: MIN_TOUCH_SIZE,
    fontFamily: FONTS.semibold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
  },
});
