import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCatalog';
import { useMixSelector } from '../../hooks/useMixSelector';
import { getMixAppearance } from '../../utils/ratios/resolveMix';
import { PaintMatchList } from '../common/PaintMatchList';
import { Section } from '../common/Section';

const CLOSE_PAINT_COUNT = 5;

const ClosePaintList = memo(function ClosePaintList({ hex, appearance }) {
  const { t } = useTranslation();
  const matches = useCatalog().findClosestPaints(hex, CLOSE_PAINT_COUNT, {
    appearance,
  });

  return (
    <Section title={t('mix.closePaints')}>
      <PaintMatchList matches={matches} />
    </Section>
  );
});

export function ClosePaints() {
  const color = useMixSelector(mix => ({
    hex: mix.hex,
    appearance: getMixAppearance(mix),
  }));
  // Deferred, so that the list delays neither the first frame nor the swatch during a drag.
  const deferredColor = useDeferredValue(color, null);

  return deferredColor?.hex ? <ClosePaintList {...deferredColor} /> : null;
}
