import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCustomColors } from '../../redux/customColorsSlice';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Swatch } from '../common/Swatch';
import { Touchable } from '../common/Touchable';

/** Lists the custom colors that contain the paint, each with the paint's share. */
export function CustomColorUses({ catalogId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uses = useSelector(selectCustomColors).flatMap(customColor =>
    customColor.components
      .filter(component => component.catalogId === catalogId)
      .map(({ percent }) => ({ ...customColor, percent })),
  );
  if (uses.length === 0) {
    return null;
  }

  return (
    <Section title={t('paintDetail.usedIn')}>
      <Card>
        {uses.map(({ id, name, hex, percent }) => (
          <Touchable
            key={id}
            onPress={() =>
              navigation.push('CustomColor', { customColorId: id })
            }
            style={styles.row}
          >
            <Swatch hex={hex} />
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="label" color="textSecondary" isTabular>
              {t('common.percent', { percent })}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  name: { flex: 1 },
});
