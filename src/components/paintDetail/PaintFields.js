import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const TRANSLATED_FIELDS = ['type', 'category', 'solvent', 'finish'];

/** Lists each known field of a paint. */
export function PaintFields({ paint }) {
  const { t } = useTranslation();
  const rows = [
    ['maker', paint.maker],
    ['range', paint.range],
    ['code', paint.code],
    ...TRANSLATED_FIELDS.map(name => [
      name,
      paint[name] && t(`paint.${name}.${paint[name]}`),
    ]),
    ['barcodes', paint.barcodes.join('\n')],
  ]
    .filter(([, value]) => Boolean(value))
    .map(([name, value]) => ({ label: t(`paintDetail.field.${name}`), value }));

  return (
    <Section title={t('paintDetail.details')}>
      <Card>
        {rows.map(({ label, value }) => (
          <ListRow
            key={label}
            accessible
            aria-label={t('common.labelledValue', { label, value })}
            label={label}
            value={value}
            style={styles.row}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: SPACING.sm },
});
