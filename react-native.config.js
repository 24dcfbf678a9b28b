module.exports = {
  dependencies: {
    // iOS reads barcodes with AVFoundation. This package's ML Kit pod does not
    // build for simulators on Apple silicon.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
