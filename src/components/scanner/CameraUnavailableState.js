import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function CameraUnavailableState({ camera }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = camera;
  const canPrompt = status === 'denied' && camera.canRequestPermission;

  return (
    <EmptyState
      icon={CameraOff}
      title={t(`scanner.unavailable.${status}.title`)}
      message={t(`scanner.unavailable.${status}.message`)}
    >
      {canPrompt && (
        <Button label={t('camera.allow')} onPress={camera.requestPermission} />
      )}
      {status === 'denied' && (
        <Button
          label={t('camera.openSettings')}
          variant={canPrompt ? 'secondary' : 'primary'}
          onPress={camera.openSystemSettings}
        />
      )}
      {status === 'failed' && (
        <Button label={t('common.retry')} onPress={camera.clearError} />
      )}
      <Button
        label={t('scanner.backToPaints')}
        variant={status === 'noCamera' ? 'primary' : 'secondary'}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
