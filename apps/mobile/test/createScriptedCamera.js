/** A camera service that analyses no frames: the test emits the tracker's events. */

import { useEffect, useImperativeHandle } from 'react';
import createFakeCamera from '../dev/fakes/camera/createFakeCamera';
import cameraViewPropTypes from '../src/device/camera/cameraViewPropTypes';
import { GEOMETRY } from './trackerEvents';

const RECORDING = { path: 'data:video/mp4;base64,AAAA', durationMs: 4000, startTimestampMs: 2000 };

/** Returns a CameraView's handle, made of mock functions. */
export function createCameraHandle() {
  return {
    sendCommand: jest.fn(),
    focusAt: jest.fn(),
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => RECORDING),
    cancelRecording: jest.fn(async () => {}),
  };
}

/** `view` holds the mounted CameraView's latest `props`, and the number of mounts. */
export default function createScriptedCamera() {
  const handle = createCameraHandle();
  const view = { props: null, mountCount: 0 };

  function CameraView({ ref, onGeometry, ...props }) {
    view.props = props;
    useImperativeHandle(ref, () => handle, []);
    useEffect(() => {
      view.mountCount += 1;
      onGeometry(GEOMETRY);
    }, [onGeometry]);
    return null;
  }

  CameraView.propTypes = cameraViewPropTypes;

  return { ...createFakeCamera(), CameraView, handle, view };
}
