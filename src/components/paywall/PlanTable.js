import { useTranslation } from 'react-i18next';
import { MAX_PAINT_COUNT } from '../../utils/ratios/ratioLimits';
import { FREE_LIMITS } from '../../utils/records/limits';
import { ComparisonTable } from '../settings/ComparisonTable';

/** Compares the free and premium limits, and highlights the row of `limitName`. */
export function PlanTable({ limitName }) {
  const { t } = useTranslation();
  const unlimited = t('paywall.unlimited');
  const valuesByLimit = {
    ownedPaints: [FREE_LIMITS.ownedPaints, unlimited],
    customColors: [FREE_LIMITS.customColors, unlimited],
    shoppingItems: [FREE_LIMITS.shoppingItems, unlimited],
    recipePaintCount: [FREE_LIMITS.recipePaintCount, MAX_PAINT_COUNT].map(max =>
      t('paywall.paintRange', { max }),
    ),
    statistics: [t('paywall.makerStatistics'), t('paywall.allStatistics')],
  };

  return (
    <ComparisonTable
      columnLabels={[t('paywall.free'), t('paywall.premium')]}
      rows={Object.entries(valuesByLimit).map(([name, values]) => ({
        label: t(`paywall.feature.${name}`),
        values,
        isHighlighted: name === limitName,
      }))}
    />
  );
}
