import { useTranslation } from 'react-i18next';
import { formatMl } from '../../../utils/drops/amounts';
import { Banner } from '../../common/Banner';

/** States the real total, and whether whole drops keep the color. */
export function DropsSummary({ drops, dropMl, onChangeDropCount }) {
  const { t } = useTranslation();
  const { totalDropCount, isExact, deltaE, suggestedCount } = drops;
  const total = t('drops.total', {
    count: totalDropCount,
    ml: formatMl(totalDropCount, dropMl),
  });

  if (suggestedCount === null) {
    return (
      <Banner
        tone={isExact ? 'success' : 'neutral'}
        message={t(isExact ? 'drops.exact' : 'drops.rounded', { total })}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      message={t('drops.roundingWarning', {
        deltaE: t('color.deltaE', { deltaE }),
        total,
      })}
      action={{
        label: t('drops.useSuggestion', { count: suggestedCount }),
        onPress: () => onChangeDropCount(suggestedCount),
      }}
    />
  );
}
