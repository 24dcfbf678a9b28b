import { useIsFocused, useNavigation } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useBarcodeReader } from '../../hooks/useBarcodeReader';
import { useCamera } from '../../hooks/useCamera';
import { useScanSession } from '../../hooks/useScanSession';
import {
  SCAN_MODES,
  selectScanMode,
  setScanMode,
} from '../../redux/inventoryViewSlice';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { ThemedStatusBar } from '../common/ThemedStatusBar';
import { ThemeProvider } from '../common/ThemeProvider';
import { CameraUnavailableState } from './CameraUnavailableState';
import { ScanResult } from './ScanResult';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useDispatch();
  const mode = useSelector(selectScanMode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const camera = useCamera({ isRequired: true });
  const session = useScanSession(mode);
  const handleFrame = useBarcodeReader({
    isActive: camera.isActive,
    onBarcode: session.scanBarcode,
  });
  const { scanCount } = session;

  const torchButton = camera.status === 'ready' && camera.device.hasTorch && (
    <IconButton
      icon={Flashlight}
      label={t('scanner.torch')}
      role="switch"
      aria-checked={isTorchOn}
      variant={isTorchOn ? 'primary' : 'secondary'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const doneButton = !camera.isUnavailable && (
    <Button
      label={
        scanCount > 0
          ? t('scanner.done', { count: scanCount })
          : t('common.done')
      }
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <ThemeProvider preference="dark">
      {isFocused && <ThemedStatusBar />}
      <Screen
        title={t('scanner.title')}
        dismiss="close"
        actions={torchButton}
        footer={doneButton}
      >
        {camera.isUnavailable ? (
          <CameraUnavailableState camera={camera} />
        ) : (
          <>
            <SegmentedControl
              label={t('scanner.modeLabel')}
              options={SCAN_MODES.map(value => ({
                value,
                label: t(`scanner.mode.${value}`),
              }))}
              value={mode}
              onChange={nextMode => dispatch(setScanMode(nextMode))}
            />
            <Viewfinder
              camera={camera}
              isTorchOn={isTorchOn}
              onFrame={handleFrame}
            />
            <ScanResult mode={mode} session={session} />
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
