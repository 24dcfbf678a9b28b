import { useTranslation } from 'react-i18next';
import { useMixSelector } from '../../hooks/useMixSelector';
import { needsGradualAdvice } from '../../utils/ratios/resolveMix';
import { Banner } from '../common/Banner';
import { PaintWarnings } from './PaintWarnings';

export function MixNotices() {
  const { t } = useTranslation();
  const paints = useMixSelector(({ components }) =>
    components.map(({ paint }) => paint),
  );
  const hasGradualAdvice = useMixSelector(needsGradualAdvice);

  return (
    <>
      <PaintWarnings paints={paints} />
      {hasGradualAdvice && <Banner message={t('color.gradualAdvice')} />}
    </>
  );
}
