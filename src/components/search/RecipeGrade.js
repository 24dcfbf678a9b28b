import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeDifference,
  gradeDeltaE,
} from '../../utils/color/describeDifference';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { WrappingRow } from '../common/WrappingRow';

/** Says in words how close a recipe is to its target, and how it differs. */
export function RecipeGrade({ recipe, targetHex }) {
  const { t } = useTranslation();
  const [first, second] = describeDifference(targetHex, recipe.hex).map(
    difference => t(`results.difference.${difference}`),
  );

  return (
    <WrappingRow
      minWidth={140}
      trailing={<Badge label={t(`paint.solvent.${recipe.solvent}`)} />}
    >
      <View accessible role="heading" style={styles.labels}>
        <AppText variant="heading">
          {t(`color.grade.${gradeDeltaE(recipe.deltaE)}`)}{' '}
          <AppText color="textSecondary">
            {t('color.deltaE', { deltaE: recipe.deltaE })}
          </AppText>
        </AppText>
        {Boolean(first) && (
          <AppText variant="caption" color="textSecondary">
            {t(second ? 'results.twoDifferences' : 'results.oneDifference', {
              first,
              second,
            })}
          </AppText>
        )}
      </View>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
