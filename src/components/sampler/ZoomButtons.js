import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { IconButton } from '../common/IconButton';

const ZOOM_STEP_FACTOR = 2;

/** The one-finger alternative to pinching. */
export const ZoomButtons = memo(function ZoomButtons({ onZoom }) {
  const { t } = useTranslation();

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ZoomOut}
        label={t('sampler.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
        style={styles.button}
      />
      <IconButton
        icon={ZoomIn}
        label={t('sampler.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  button: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)' },
});
