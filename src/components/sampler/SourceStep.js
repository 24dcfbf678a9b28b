import Camera from 'lucide-react-native/icons/camera';
import Hash from 'lucide-react-native/icons/hash';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SamplerIllustration } from './SamplerIllustration';

const GALLERY_ERROR_STATUSES = ['denied', 'unreadable'];

/** Offers each source that can still work, and HEX entry when both have failed. */
export function SourceStep({ source, onEnterHex }) {
  const { t } = useTranslation();
  const { camera, galleryStatus } = source;
  const isCameraDenied = camera.status === 'denied';
  const isGalleryDenied = galleryStatus === 'denied';
  const canOpenCamera =
    camera.status !== 'noCamera' &&
    (!isCameraDenied || camera.canRequestPermission);
  const hasNoSource = camera.isUnavailable && isGalleryDenied;

  const settingsAction = {
    label: t('camera.openSettings'),
    onPress: camera.openSystemSettings,
  };
  const cameraMessage =
    camera.isUnavailable && t(`sampler.cameraError.${camera.status}`);
  const galleryMessage =
    GALLERY_ERROR_STATUSES.includes(galleryStatus) &&
    t(`sampler.galleryError.${galleryStatus}`);
  useAnnouncement(cameraMessage);
  useAnnouncement(galleryMessage);

  return (
    <Screen title={t('sampler.title')} dismiss="close">
      {cameraMessage && (
        <Banner
          tone="warning"
          message={cameraMessage}
          action={
            isCameraDenied && !isGalleryDenied ? settingsAction : undefined
          }
        />
      )}
      {galleryMessage && (
        <Banner
          tone={isGalleryDenied ? 'warning' : 'danger'}
          message={galleryMessage}
          action={isGalleryDenied ? settingsAction : undefined}
        />
      )}
      <EmptyState
        icon={ImageOff}
        illustration={hasNoSource ? undefined : <SamplerIllustration />}
        title={t(
          hasNoSource ? 'sampler.noSource.title' : 'sampler.source.title',
        )}
        message={t(
          hasNoSource ? 'sampler.noSource.message' : 'sampler.source.message',
        )}
      >
        {hasNoSource && (
          <Button
            label={t('sampler.enterHex')}
            icon={Hash}
            onPress={onEnterHex}
          />
        )}
        {canOpenCamera && (
          <Button
            label={t('sampler.takePhoto')}
            icon={Camera}
            variant={camera.isUnavailable ? 'secondary' : 'primary'}
            onPress={source.openCamera}
          />
        )}
        <Button
          label={t('sampler.choosePhoto')}
          icon={Images}
          variant={
            camera.isUnavailable && !isGalleryDenied ? 'primary' : 'secondary'
          }
          onPress={source.openGallery}
        />
      </EmptyState>
    </Screen>
  );
}
