import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { openTestImage } from './createFakeImageService';

const DEVICE = { hasTorch: true, maxZoom: 8 };

/** Submitting the field reports one frame. Spaces separate the barcodes in that frame. */
function BarcodeInput({ isActive, onBarcodesScanned }) {
  const [text, setText] = useState('');

  function submitFrame() {
    if (isActive) {
      onBarcodesScanned(text.split(' ').filter(Boolean));
      setText('');
    }
  }

  return (
    <TextInput
      aria-label="Preview barcode"
      placeholder="Preview: type a barcode"
      placeholderTextColor="#A3A3A3"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitFrame}
      blurOnSubmit={false}
      style={styles.text}
    />
  );
}

/**
 * @param {Set<string>} [options.failures] cameraDenied, noCamera, cameraError, captureFailed.
 * @param {() => Promise<object>} [options.openImage] Supplies the photo, as a pickImage result.
 */
export function createFakeCameraService({
  failures = new Set(),
  openImage = openTestImage,
} = {}) {
  let hasRequestedPermission = false;

  function useSession({ isActive, onStarted, onError }) {
    useEffect(() => {
      if (isActive && failures.has('cameraError')) {
        onError(new Error('Simulated camera session failure'));
      } else if (isActive) {
        onStarted?.();
      }
    }, [isActive, onStarted, onError]);
  }

  function BarcodeCameraView(props) {
    useSession(props);
    return (
      <View style={[styles.preview, props.style]}>
        <BarcodeInput {...props} />
      </View>
    );
  }

  function PhotoCameraView({ ref, ...props }) {
    useSession(props);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () =>
        failures.has('captureFailed')
          ? { status: 'captureFailed' }
          : openImage(),
    }));
    return (
      <View style={[styles.preview, props.style]}>
        <Text style={styles.text}>Preview: the shutter opens a file</Text>
      </View>
    );
  }

  return {
    getPermissionStatus() {
      if (!hasRequestedPermission) {
        return 'requestable';
      }
      return failures.has('cameraDenied') ? 'denied' : 'granted';
    },
    async requestPermission() {
      hasRequestedPermission = true;
    },
    findBackCamera: async () => (failures.has('noCamera') ? null : DEVICE),
    openSystemSettings: async () => {},
    BarcodeCameraView,
    PhotoCameraView,
  };
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  text: { color: '#A3A3A3', fontSize: 15, padding: 12, textAlign: 'center' },
});
