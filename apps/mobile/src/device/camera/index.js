/** The camera service, on VisionCamera. */

import { Linking } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import CameraView from './CameraView';

export default {
  CameraView,
  hasCamera: position =>
    Camera.getAvailableCameraDevices().some(device => device.position === position),
  hasPermission: () => Camera.getCameraPermissionStatus() === 'granted',
  // Android reports `denied` before the first prompt, so the status cannot replace a request.
  requestPermission: () => Camera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
};
