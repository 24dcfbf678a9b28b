import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateHexDeltaE, roundDeltaE } from '../../../utils/color/deltaE';
import { gradeDeltaE } from '../../../utils/color/describeDifference';
import { Card } from '../../common/Card';
import { ComparisonSwatch } from '../../common/ComparisonSwatch';
import { HeroSwatch } from '../../common/HeroSwatch';
import { ListRow } from '../../common/ListRow';

/** Shows the color, beside its target if it was saved from a search. */
export function CustomColorSwatch({ color: { hex, targetHex } }) {
  const { t } = useTranslation();
  if (!targetHex) {
    return <HeroSwatch hex={hex} caption={hex} />;
  }
  // A backup may hold a target without a deltaE.
  const deltaE = roundDeltaE(calculateHexDeltaE(targetHex, hex));

  return (
    <Card>
      <ComparisonSwatch
        left={{
          hex: targetHex,
          label: t('customColors.targetLabel', { hex: targetHex }),
        }}
        right={{ hex, label: t('customColors.mixLabel', { hex }) }}
        style={styles.comparison}
      />
      <ListRow
        label={t(`color.grade.${gradeDeltaE(deltaE)}`)}
        value={t('color.deltaE', { deltaE })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: { minHeight: 132 },
});
