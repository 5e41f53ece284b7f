/** A mock of react-native-vision-camera. `mockCamera.js` installs and operates it. */

import PropTypes from 'prop-types';
import { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

export { getCameraFormat } from 'react-native-vision-camera/lib/commonjs/devices/getCameraFormat';

/** `{hardware, transferWorklet, permission, permissionAnswer, cameraProps, recording, focusPoint}` */
export const nativeState = {};

/** As on a phone, the call resolves before the recording's callback runs. */
async function endRecording(notifyApp) {
  const { recording } = nativeState;
  if (!recording) {
    throw new Error('capture/no-recording-in-progress');
  }
  setTimeout(() => {
    nativeState.recording = null;
    notifyApp(recording);
  });
}

const cameraHandle = {
  startRecording(options) {
    if (nativeState.recording) {
      options.onRecordingError(new Error('capture/recording-in-progress'));
    } else {
      nativeState.recording = { ...options, startMs: nativeState.hardware.scene.getTimeMs() };
    }
  },
  stopRecording() {
    const { scene, recordingPath } = nativeState.hardware;
    const stopMs = scene.getTimeMs();
    return endRecording(({ onRecordingFinished, startMs }) =>
      onRecordingFinished({ path: recordingPath, duration: (stopMs - startMs) / 1000 }),
    );
  },
  cancelRecording: () =>
    endRecording(({ onRecordingError }) =>
      onRecordingError(new Error('capture/recording-canceled')),
    ),
  async focus(point) {
    nativeState.focusPoint = point;
  },
};

export function Camera({ ref, testID, ...cameraProps }) {
  useImperativeHandle(ref, () => cameraHandle, []);
  useLayoutEffect(() => {
    nativeState.cameraProps = cameraProps;
    return () => {
      nativeState.cameraProps = null;
    };
  });
  return <View testID={testID} />;
}

Camera.propTypes = {
  ref: PropTypes.shape({}).isRequired,
  testID: PropTypes.string.isRequired,
};
Camera.getAvailableCameraDevices = () => nativeState.hardware.devices;
Camera.getCameraPermissionStatus = () => nativeState.permission;
Camera.requestCameraPermission = async () => {
  nativeState.permission = nativeState.permissionAnswer;
  return nativeState.permission;
};

export function useCameraDevice(position) {
  return nativeState.hardware.devices.find(device => device.position === position);
}

export function createFrameProcessor(worklet) {
  return { type: 'readonly', frameProcessor: nativeState.transferWorklet(worklet) };
}
