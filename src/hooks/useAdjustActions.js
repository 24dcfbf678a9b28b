import { useTranslation } from 'react-i18next';

const DELTA_BY_ACTION = { increment: 1, decrement: -1 };

/** Returns the View props with which a screen reader adjusts `label`, calling `onStep(1)` or `onStep(-1)`. */
export function useAdjustActions(label, onStep) {
  const { t } = useTranslation();

  return {
    accessible: true,
    // role="slider" does not give iOS the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    accessibilityActions: [
      { name: 'increment', label: t('common.increase', { label }) },
      { name: 'decrement', label: t('common.decrease', { label }) },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(DELTA_BY_ACTION[nativeEvent.actionName]),
  };
}
