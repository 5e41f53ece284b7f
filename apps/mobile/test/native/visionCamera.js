/** A mock of react-native-vision-camera. `mockCamera.js` installs and operates it. */

import PropTypes from 'prop-types';
import { useImperativeHandle, useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';
import { phoneState, TEMPORARY_DIRECTORY } from './phoneState';

export { getCameraFormat } from 'react-native-vision-camera/lib/commonjs/devices/getCameraFormat';

const RECORDING_PATH = `${TEMPORARY_DIRECTORY}/recording.mp4`;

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
      phoneState.files.set(RECORDING_PATH, Buffer.from('recording'));
    }
  },
  stopRecording() {
    const stopMs = nativeState.hardware.scene.getTimeMs();
    const path = Platform.OS === 'ios' ? `file://${RECORDING_PATH}` : RECORDING_PATH;
    return endRecording(({ onRecordingFinished, startMs }) =>
      onRecordingFinished({ path, duration: (stopMs - startMs) / 1000 }),
    );
  },
  cancelRecording: () =>
    endRecording(({ onRecordingError }) => {
      phoneState.files.delete(RECORDING_PATH);
      onRecordingError(new Error('capture/recording-canceled'));
    }),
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
