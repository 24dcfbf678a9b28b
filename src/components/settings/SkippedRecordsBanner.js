import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

/** Lists the collections that have skipped records under `heading`. Renders nothing without any. */
export function SkippedRecordsBanner({ heading, skippedCounts }) {
  const { t } = useTranslation();
  const lines = Object.entries(skippedCounts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) =>
      t('backup.skippedLine', {
        collection: t(`backup.collection.${name}`),
        value: count,
      }),
    );

  return (
    lines.length > 0 && (
      <Banner tone="warning" message={[heading, ...lines].join('\n')} />
    )
  );
}
