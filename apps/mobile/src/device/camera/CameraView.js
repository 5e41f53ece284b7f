/** The live camera: it shows the picture, passes every frame to an analyzer, and records clips. */

import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { computeFieldOfViewDeg, selectFormat } from './cameraFormat';
import cameraViewPropTypes from './cameraViewPropTypes';
import createFramePipeline from './createFramePipeline';
import createRecorder from './createRecorder';
import { getGeometry, mapGravityToBuffer } from './frameOrientation';
import useGravity from './useGravity';

const VIDEO_BIT_RATE_MBPS = 8;
// A multi-lens device switches lenses by itself, which would change the field of view.
const DEVICE_FILTER = { physicalDevices: ['wide-angle-camera'] };

function CameraView({
  style,
  position,
  isActive,
  frameAnalyzer,
  onEvent,
  onGeometry,
  onError,
  ref,
}) {
  const device = useCameraDevice(position, DEVICE_FILTER);
  const { format, fps } = useMemo(() => (device ? selectFormat(device) : {}), [device]);
  const [frameLayout, setFrameLayout] = useState(null);
  const cameraRef = useRef(null);

  const handlers = useRef(null);
  useEffect(() => {
    handlers.current = { onEvent, onGeometry, onError };
  }, [onEvent, onGeometry, onError]);
  const reportError = useCallback(error => handlers.current.onError(error), []);

  const [pipeline] = useState(() =>
    createFramePipeline(frameAnalyzer, {
      onLayout: setFrameLayout,
      // A frame can still be in the worklet when the view unmounts.
      onEvent: event => cameraRef.current && handlers.current.onEvent(event),
      onError: reportError,
    }),
  );
  const [recorder] = useState(() =>
    createRecorder(() => cameraRef.current, pipeline.getLatestTimestampMs),
  );

  useEffect(() => {
    if (frameLayout) {
      handlers.current.onGeometry(getGeometry(frameLayout, position));
    }
  }, [frameLayout, position]);

  // Android reports a field of view of 0 when the lens data is missing.
  const hasFieldOfView = format?.fieldOfView > 0;
  useEffect(() => {
    if (!hasFieldOfView) {
      reportError(new Error(`No camera at position "${position}" reports a field of view.`));
    }
  }, [hasFieldOfView, position, reportError]);

  const sendCamera = useCallback(
    gravity =>
      pipeline.sendCommand({
        type: 'setCamera',
        fieldOfViewDeg: computeFieldOfViewDeg(device, format, frameLayout),
        gravity: mapGravityToBuffer(gravity, frameLayout, position),
        isMirrored: frameLayout.isMirrored,
      }),
    [device, format, frameLayout, pipeline, position],
  );
  useGravity({
    isEnabled: isActive && hasFieldOfView && frameLayout !== null,
    onGravity: sendCamera,
    onError: reportError,
  });

  useImperativeHandle(
    ref,
    () => ({
      ...recorder,
      sendCommand: pipeline.sendCommand,
      // It rejects on a fixed-focus lens or after a newer request; the picture stays usable.
      focusAt: async ([x, y]) => cameraRef.current?.focus({ x, y }).catch(() => {}),
    }),
    [pipeline, recorder],
  );

  const handleCameraError = useCallback(
    error => {
      // A `capture/` error concerns only the recording, and `stopRecording` reports that.
      if (!error.code.startsWith('capture/')) {
        reportError(error);
      }
    },
    [reportError],
  );

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      style={style}
      testID="camera-view"
      device={device}
      format={format}
      fps={fps}
      isActive={isActive}
      frameProcessor={pipeline.frameProcessor}
      pixelFormat="yuv"
      enableBufferCompression={false}
      video
      audio={false}
      videoHdr={false}
      videoBitRate={VIDEO_BIT_RATE_MBPS}
      videoStabilizationMode="off"
      outputOrientation="preview"
      resizeMode="cover"
      // A SurfaceView cannot be clipped to a rounded inset.
      androidPreviewViewType="texture-view"
      onError={handleCameraError}
    />
  );
}

CameraView.propTypes = cameraViewPropTypes;

export default CameraView;
