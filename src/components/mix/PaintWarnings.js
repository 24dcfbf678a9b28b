import { useTranslation } from 'react-i18next';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { Banner } from '../common/Banner';

/** Warns about mixed solvents and unmixable products among `paints`, which may hold undefined. */
export function PaintWarnings({ paints }) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const solvents = Array.from(
    new Set(paints.map(paint => paint?.solvent).filter(Boolean)),
  );
  const unmixablePaints = paints.filter(paint => paint && !paint.mixable);
  const separator = t('mix.listSeparator');

  return (
    <>
      {solvents.length > 1 && (
        <Banner
          tone="warning"
          message={t('mix.solventWarning', {
            solvents: solvents
              .map(solvent => t(`paint.solvent.${solvent}`))
              .join(separator),
          })}
        />
      )}
      {unmixablePaints.length > 0 && (
        <Banner
          tone="warning"
          message={t('mix.unmixableWarning', {
            paints: unmixablePaints.map(getTitle).join(separator),
          })}
        />
      )}
    </>
  );
}
