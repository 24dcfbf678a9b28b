import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getReadableTextColor } from '../../utils/color/getReadableTextColor';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { ColorSurface } from './ColorSurface';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function HeroButton({ label, icon, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {icon && <Icon icon={icon} size={17} />}
      <AppText variant="bodyStrong">{label}</AppText>
    </Touchable>
  );
}

/** A screen's main swatch, with its text and one `action` (`{label, icon, onPress}`) along the bottom. */
export function HeroSwatch({
  paint,
  hex = paint?.hex,
  title,
  caption,
  action,
  minHeight = 168,
  children,
  ...viewProps
}) {
  const textColor = hex ? getReadableTextColor(hex) : 'text';

  return (
    <ColorSurface
      paint={paint}
      hex={hex}
      radius={RADIUS.hero}
      checkerCellCount={16}
      style={[styles.hero, { minHeight }]}
      {...viewProps}
    >
      {children}
      <View style={styles.footer}>
        <View style={styles.labels}>
          {Boolean(title) && (
            <AppText
              variant="title"
              color={textColor}
              isTabular={title === hex}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          )}
          {Boolean(caption) && (
            <AppText variant="label" color={textColor}>
              {caption}
            </AppText>
          )}
        </View>
        {action && <HeroButton {...action} />}
      </View>
    </ColorSurface>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', padding: SPACING.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  labels: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
