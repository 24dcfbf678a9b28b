import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCatalog';
import { EMPTY_FILTERS } from '../../utils/catalog/paintFilters';
import { ListRow } from '../common/ListRow';
import { PaintFilterSheet } from '../picker/PaintFilterSheet';

export function MakersRow({ makers, onChange }) {
  const { t } = useTranslation();
  const { paints } = useCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary =
    makers.length > 1
      ? t('search.makerCount', { count: makers.length })
      : makers[0];

  return (
    <>
      <ListRow
        label={t('search.makers')}
        value={summary ?? t('common.all')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PaintFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        paints={paints}
        filterNames={['makers']}
        filters={{ ...EMPTY_FILTERS, makers }}
        onChange={filters => onChange(filters.makers)}
      />
    </>
  );
}
