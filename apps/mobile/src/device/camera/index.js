/**
 * The camera service, on VisionCamera.
 *
 * Use the library only inside functions that capture calls, so that Metro's inline requires defer
 * its evaluation. It lists the cameras once, and Android's list is still empty just after launch.
 */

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
