import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Section } from '../common/Section';

/** Chooses one of `values`, or null, for the paint attribute `name` ('solvent' or 'finish'). */
export function AttributeChoice({ name, values, value, hint, onChange }) {
  const { t } = useTranslation();
  const title = t(`userPaint.${name}`);

  return (
    <Section title={title}>
      <ChipGroup role="radiogroup" aria-label={title}>
        {[...values, null].map(option => (
          <Chip
            key={String(option)}
            role="radio"
            label={
              option ? t(`paint.${name}.${option}`) : t('userPaint.unknown')
            }
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      {Boolean(hint) && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.xs },
});
