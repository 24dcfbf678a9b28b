import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMixSelector } from '../../hooks/useMixSelector';
import { needsGradualAdvice } from '../../utils/ratios/resolveMix';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PaintWarnings } from './PaintWarnings';

export function MixNotices() {
  const { t } = useTranslation();
  const paints = useMixSelector(({ components }) =>
    components.map(({ paint }) => paint),
  );
  const hasGradualAdvice = useMixSelector(needsGradualAdvice);

  return (
    <>
      <PaintWarnings paints={paints} />
      {hasGradualAdvice && (
        <View style={styles.advice}>
          <Icon icon={Lightbulb} size={16} color="textSecondary" />
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.adviceText}
          >
            {t('color.gradualAdvice')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  advice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  adviceText: { flex: 1 },
});
