import { useState } from 'react';
import { useCamera } from './useCamera';
import { useServices } from './useServices';

/** Obtains the sampler's image. `step` is 'source', 'camera', 'loading' or 'image'. */
export function useImageSource() {
  const { images } = useServices();
  const [requestedStep, setRequestedStep] = useState('source');
  const [image, setImage] = useState(null);
  const [galleryStatus, setGalleryStatus] = useState(null);
  const camera = useCamera({ isRequired: requestedStep === 'camera' });

  function showImage(loadedImage) {
    setImage(loadedImage);
    setRequestedStep('image');
  }

  function showSources() {
    setImage(null);
    setRequestedStep('source');
  }

  function openCamera() {
    camera.clearError();
    setRequestedStep('camera');
    if (camera.status === 'denied') {
      camera.requestPermission();
    }
  }

  async function openGallery() {
    setRequestedStep('loading');
    const result = await images.pickImage();
    setGalleryStatus(result.status);
    if (result.status === 'loaded') {
      showImage(result.image);
    } else {
      showSources();
    }
  }

  return {
    step:
      requestedStep === 'camera' && camera.isUnavailable
        ? 'source'
        : requestedStep,
    image,
    camera,
    galleryStatus,
    openCamera,
    openGallery,
    showImage,
    showSources,
  };
}
