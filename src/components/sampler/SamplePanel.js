import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_FONT_SCALE, SPACING, TEXT_STYLES } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { SampleSwatch } from './SampleSwatch';

// Each holds two lines at the default text size.
const SWATCH_TEXT_HEIGHT = 2 * TEXT_STYLES.captionStrong.lineHeight;
const MESSAGE_HEIGHT = 2 * TEXT_STYLES.label.lineHeight;

function getMessageKey({
  refusalReason,
  isPickingReference,
  photoHex,
  isCorrected,
}) {
  if (refusalReason) {
    return `sampler.whiteBalance.refusal.${refusalReason}`;
  }
  if (isPickingReference) {
    return 'sampler.whiteBalance.hint';
  }
  if (photoHex === null) {
    return 'sampler.transparent';
  }
  return isCorrected ? 'sampler.whiteBalance.applied' : 'sampler.hint';
}

/** The sampled color and one message. Its height is fixed, so the image never moves under a finger. */
export function SamplePanel({ sample }) {
  const { t } = useTranslation();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const message = t(getMessageKey(sample));
  const isWarning = sample.refusalReason !== null || sample.photoHex === null;
  useAnnouncement(message);

  return (
    <>
      <SampleSwatch
        sample={sample}
        minHeight={SWATCH_TEXT_HEIGHT * textScale + 2 * SPACING.md}
      />
      <ScrollView
        style={[styles.message, { height: MESSAGE_HEIGHT * textScale }]}
      >
        <AppText
          variant="label"
          color={isWarning ? 'warning' : 'textSecondary'}
          isCentered
        >
          {message}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 0, flexShrink: 0, marginTop: -SPACING.xs },
});
