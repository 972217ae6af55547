import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { PassCamera } from './pass-camera.types';

const ON_PASSES: BarcodeSettings = { barcodeTypes: ['pdf417', 'aztec', 'qr'] };

export const passCamera: PassCamera | undefined = {
  ask: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onRead }) => (
    // On Android `data` is tidied for display, and a pass's fields are found by counting characters.
    <CameraView
      testID="viewfinder"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={ON_PASSES}
      onBarcodeScanned={({ raw, data }) => onRead(raw || data)}
    />
  ),
};
