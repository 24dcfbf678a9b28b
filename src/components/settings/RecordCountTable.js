import { useTranslation } from 'react-i18next';
import { COLLECTION_NAMES } from '../../utils/records/schemas';
import { ComparisonTable } from './ComparisonTable';

const OPTIONAL_COLLECTIONS = ['userPaints', 'barcodeLinks'];

/** `columnCounts` holds two results of countRecords. */
export function RecordCountTable({ columnLabels, columnCounts }) {
  const { t } = useTranslation();
  const rows = COLLECTION_NAMES.filter(
    name =>
      !OPTIONAL_COLLECTIONS.includes(name) ||
      columnCounts.some(counts => counts[name] > 0),
  ).map(name => ({
    label: t(`backup.collection.${name}`),
    values: columnCounts.map(counts =>
      t('backup.number', { value: counts[name] }),
    ),
  }));

  return <ComparisonTable columnLabels={columnLabels} rows={rows} />;
}
