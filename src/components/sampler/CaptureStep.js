import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { SCREEN_MARGIN, SPACING, THEME_COLORS } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ThemedStatusBar } from '../common/ThemedStatusBar';
import { ThemeProvider } from '../common/ThemeProvider';
import { ShutterButton } from './ShutterButton';

export function CaptureStep({ camera, onCapture, onCancel }) {
  const { t } = useTranslation();
  const { PhotoCameraView } = useServices().camera;
  const cameraRef = useRef(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [captureStatus, setCaptureStatus] = useState(null);
  const handleStarted = useCallback(() => setHasStarted(true), []);
  const isCapturing = captureStatus === 'capturing';
  const errorMessage =
    ['captureFailed', 'unreadable'].includes(captureStatus) &&
    t('sampler.capture.failed');
  useAnnouncement(errorMessage);

  async function capturePhoto() {
    setCaptureStatus('capturing');
    const result = await cameraRef.current.capturePhoto();
    setCaptureStatus(result.status);
    if (result.status === 'loaded') {
      onCapture(result.image);
    }
  }

  const controls = (
    <View style={styles.controls}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          disabled={isCapturing}
          onPress={onCancel}
        />
      </View>
      <ShutterButton
        isBusy={isCapturing}
        disabled={!hasStarted || !camera.isActive}
        onPress={capturePhoto}
      />
      <View style={styles.side} />
    </View>
  );

  return (
    <ThemeProvider preference="dark">
      <ThemedStatusBar />
      <Screen
        title={t('sampler.takePhoto')}
        dismiss="close"
        isScrollable={false}
        footer={controls}
      >
        <View style={styles.preview}>
          {camera.status === 'ready' ? (
            <PhotoCameraView
              ref={cameraRef}
              device={camera.device}
              isActive={camera.isActive}
              onStarted={handleStarted}
              onError={camera.reportError}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <ActivityIndicator
              aria-label={t('camera.starting')}
              color={THEME_COLORS.dark.text}
            />
          )}
        </View>
        {errorMessage ? (
          <Banner tone="danger" message={errorMessage} />
        ) : (
          <AppText variant="label" color="textSecondary" isCentered>
            {t('sampler.capture.hint')}
          </AppText>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -SCREEN_MARGIN,
    backgroundColor: 'black',
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  side: { flex: 1, alignItems: 'flex-start' },
});
