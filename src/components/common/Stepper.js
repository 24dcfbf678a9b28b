import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePressRepeat } from '../../hooks/usePressRepeat';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 36;

function StepButton({ icon, label, value, isEnabled, onStep }) {
  const { haptics } = useServices();
  const pressProps = usePressRepeat(() => {
    haptics.triggerStep();
    onStep();
  }, isEnabled);

  return (
    <Touchable
      aria-label={label}
      // A screen reader speaks the new value after each step.
      aria-valuetext={String(value)}

      disabled={!isEnabled}
      hitSlop={(MIN_TOUCH_SIZE - BUTTON_WIDTH) / 2}
      style={styles.button}
      {...pressProps}
    >
      <Icon icon={icon} size={16} />
    </Touchable>
  );
}

/**
 * Calls `onStep(-1)` or `onStep(1)`, repeatedly while held. `label` names the quantity for
 * screen readers. `children` replaces the displayed value, with a text input for example.
 */
export function Stepper({ label, value, min, max, onStep, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor: colors.fill }]} />
      <StepButton
        icon={Minus}
        value={value}
        label={t('common.decrease', { label })}
        isEnabled={value > min}
        onStep={() => onStep(-1)}
      />
      {children ?? (
        <AppText
          variant="bodyStrong"
          isTabular
          isCentered
          aria-label={t('common.labelledValue', { label, value })}

          style={styles.value}
        >
          {value}
        </AppText>
      )}
      <StepButton
        icon={Plus}
        value={value}
        label={t('common.increase', { label })}
        isEnabled={value < max}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
  },
  button: {
    width: BUTTON_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 20 },
});
