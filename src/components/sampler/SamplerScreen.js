import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useImageSource } from '../../hooks/useImageSource';
import { setImageTarget, setTargetKind } from '../../redux/searchOptionsSlice';
import { CaptureStep } from './CaptureStep';
import { LoadingStep } from './LoadingStep';
import { SampleStep } from './SampleStep';
import { SourceStep } from './SourceStep';

export function SamplerScreen() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const source = useImageSource();

  function closeWithAction(action) {
    dispatch(action);
    navigation.goBack();
  }

  switch (source.step) {
    case 'camera':
      return (
        <CaptureStep
          camera={source.camera}
          onCapture={source.showImage}
          onCancel={source.showSources}
        />
      );
    case 'loading':
      return <LoadingStep />;
    case 'image':
      return (
        <SampleStep
          image={source.image}
          onConfirm={hex => closeWithAction(setImageTarget(hex))}
          onReplaceImage={source.showSources}
        />
      );
    default:
      return (
        <SourceStep
          source={source}
          onEnterHex={() => closeWithAction(setTargetKind('hex'))}
        />
      );
  }
}
