import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { AppText } from './AppText';

// The no-break space keeps the dot from wrapping onto a line of its own.
const SEPARATOR = '\u00A0· ';

/**
 * A paint's code and name above its brand and solvent. The second line starts with
 * `status` (`{label, color}`), which defaults to "Owned" when `isOwned`.
 */
export function PaintLabel({ paint, subtitle, isOwned = false, status }) {
  const { t } = useTranslation();
  const { getName, getSubtitleParts } = usePaintLabels();
  const prefix =
    status || (isOwned && { label: t('paint.owned'), color: 'success' });
  const parts = subtitle ? [subtitle] : getSubtitleParts(paint);

  // Each part is its own text, so that a line breaks between parts and not inside a CJK word.
  return (
    <View style={styles.label}>
      <AppText numberOfLines={3}>
        {Boolean(paint?.code) && (
          <AppText variant="bodyStrong">{paint.code} </AppText>
        )}
        {getName(paint)}
      </AppText>
      <View style={styles.parts}>
        {prefix && (
          <AppText variant="caption" color="textSecondary" style={styles.part}>
            <AppText variant="captionStrong" color={prefix.color}>
              {prefix.label}
            </AppText>
            {SEPARATOR}
          </AppText>
        )}
        {parts.map((part, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            style={styles.part}
          >
            {index < parts.length - 1 ? part + SEPARATOR : part}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { flexShrink: 1 },
});
