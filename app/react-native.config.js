module.exports = {
  dependencies: {
    // iOS detects QR codes with AVFoundation, so it needs no ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
