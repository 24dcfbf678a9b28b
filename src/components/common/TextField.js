import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

/** A labelled input with its error, or else its hint, below it. */
export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.text : colors.fill;

  return (
    <View style={[styles.field, style]}>
      <AppText
        aria-hidden
        variant="captionStrong"
        color="textSecondary"
        style={styles.caption}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.fill,
            borderColor: error ? colors.danger : focusColor,
          },
        ]}
      >
        {leading}
        <AppTextInput
          aria-label={label}
          // iOS scrolls a multiline input above the keyboard only if it cannot scroll itself.
          scrollEnabled={!inputProps.multiline}

          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && <FieldError message={error} />}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
  },
  input: { flex: 1, minHeight: 46 },
  multilineInput: {
    minHeight: 66,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
