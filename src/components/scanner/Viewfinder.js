import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { getNextZoomFactor } from '../../utils/scanner/getNextZoomFactor';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function Viewfinder({ camera, isTorchOn, onFrame }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeCameraView } = useServices().camera;
  const [zoomFactor, setZoomFactor] = useState(1);

  if (camera.status !== 'ready') {
    return (
      <View style={styles.viewfinder}>
        <ActivityIndicator
          aria-label={t('camera.starting')}
          color={colors.text}
        />
      </View>
    );
  }

  const nextZoomFactor = getNextZoomFactor(zoomFactor, camera.device.maxZoom);
  return (
    <View style={styles.viewfinder}>
      <BarcodeCameraView
        device={camera.device}
        isActive={camera.isActive}
        isTorchOn={isTorchOn}
        zoomFactor={zoomFactor}
        onBarcodesScanned={onFrame}
        onError={camera.reportError}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.frame, { borderColor: colors.text }]} />
      <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
        <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
          {t('scanner.hint')}
        </AppText>
      </View>
      {nextZoomFactor !== zoomFactor && (
        <Touchable
          aria-label={t('scanner.zoomLabel', { factor: zoomFactor })}
          onPress={() => setZoomFactor(nextZoomFactor)}
          style={[styles.zoomButton, { backgroundColor: colors.fill }]}
        >
          <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
            {t('scanner.zoom', { factor: zoomFactor })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.hero,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  frame: {
    position: 'absolute',
    width: '72%',
    height: '44%',
    maxHeight: 150,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    bottom: SPACING.md,
    maxWidth: '94%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
  zoomButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
