import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { useColorSample } from '../../hooks/useColorSample';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ImageStage } from './ImageStage';
import { SampleActions } from './SampleActions';
import { SamplePanel } from './SamplePanel';

export function SampleStep({ image, onConfirm, onReplaceImage }) {
  const { t } = useTranslation();
  const sample = useColorSample(image);

  return (
    <Screen
      title={t(
        sample.isPickingReference
          ? 'sampler.whiteBalance.title'
          : 'sampler.title',
      )}
      dismiss="close"
      isScrollable={false}
      actions={
        <IconButton
          icon={ImagePlus}
          label={t('sampler.replacePhoto')}
          onPress={onReplaceImage}
        />
      }
      footer={<SampleActions sample={sample} onConfirm={onConfirm} />}
    >
      <ImageStage
        image={image}
        pixel={sample.pixel}
        hex={sample.hex}
        onPixelChange={sample.setPixel}
      />
      <SamplePanel sample={sample} />
    </Screen>
  );
}
