import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { AppText } from './AppText';

/**
 * A paint's code and name above its brand and solvent. The second line starts with
 * `status` (`{label, color}`), which defaults to "Owned" when `isOwned`.
 */
export function PaintLabel({ paint, subtitle, isOwned = false, status }) {
  const { getName, getSubtitle } = usePaintLabels();
  const { t } = useTranslation();
  const prefix =
    status || (isOwned && { label: t('paint.owned'), color: 'success' });

  return (
    <View style={styles.label}>
      <AppText numberOfLines={3}>
        {Boolean(paint?.code) && (
          <AppText variant="bodyStrong">{paint.code} </AppText>
        )}
        {getName(paint)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {prefix && (
          <AppText variant="captionStrong" color={prefix.color}>
            {prefix.label}
          </AppText>
        )}
        {prefix && ' · '}
        {subtitle ?? getSubtitle(paint)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
