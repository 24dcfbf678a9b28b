import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getBrandLabel, getPaintName } from '../utils/catalog/paintLabels';

/** Returns label functions for the current language. An undefined paint is labelled as unknown. */
export function usePaintLabels() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(() => {
    /** "Dark Yellow" */
    function getName(paint) {
      return paint ? getPaintName(paint, language) : t('paint.unknownName');
    }

    /** "C39 Dark Yellow" */
    function getTitle(paint) {
      return [paint?.code, getName(paint)].filter(Boolean).join(' ');
    }

    /** ["Mr. Color", "Lacquer"] */
    function getSubtitleParts(paint) {
      if (!paint) {
        return [t('paint.unknownDescription')];
      }
      const kind = paint.solvent
        ? t(`paint.solvent.${paint.solvent}`)
        : t(`paint.category.${paint.category}`);
      // Acrysion is both a brand and a solvent.
      const labels = new Set([getBrandLabel(paint), kind]);
      return Array.from(labels).filter(Boolean);
    }

    /** "Mr. Color · Lacquer" */
    function getSubtitle(paint) {
      return getSubtitleParts(paint).join(' · ');
    }

    return { getName, getTitle, getSubtitleParts, getSubtitle };
  }, [language, t]);
}
