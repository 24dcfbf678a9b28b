import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toggleValue } from '../../utils/collections/toggleValue';
import { SEARCHABLE_PAINT_TYPES } from '../../utils/search/selectPaintPool';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { FieldError } from '../common/FieldError';

export function PaintTypesRow({ paintTypes, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText>{t('search.paintTypes')}</AppText>
      <ChipGroup>
        {SEARCHABLE_PAINT_TYPES.map(type => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`paint.type.${type}`)}
            isSelected={paintTypes.includes(type)}
            onPress={() => onChange(toggleValue(paintTypes, type))}
          />
        ))}
      </ChipGroup>
      {paintTypes.length === 0 && (
        <FieldError message={t('search.noPaintType')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
