/** The fake camera's `CameraView`: it shows the scene and passes its frames to the real analysis. */

import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import cameraViewPropTypes from '../../../src/device/camera/cameraViewPropTypes';
import ScenePicture from './ScenePicture';
import { encodeRecording } from './sceneRecording';

export const GEOMETRY = {
  width: 1280,
  height: 720,
  rotationDeg: 90,
  isPreviewMirrored: false,
  isClipMirrored: false,
};

function createRecorder(scene, store) {
  let startTimestampMs = null;
  return {
    async startRecording() {
      startTimestampMs ??= scene.getTimeMs();
    },
    async stopRecording() {
      if (startTimestampMs === null) {
        throw new Error('stopRecording() was called with no recording in progress.');
      }
      const recording = encodeRecording(scene, startTimestampMs);
      startTimestampMs = null;
      if (store.getState().shouldFailRecording) {
        store.setState({ shouldFailRecording: false });
        throw new Error('The recording failed, as failNextRecording() requested.');
      }
      return recording;
    },
    async cancelRecording() {
      startTimestampMs = null;
    },
  };
}

/** As on a phone, a command takes effect at the next frame, and `setCamera` is sent repeatedly. */
function createAnalysis(scene, golfer, { createTracker, applyCommand, processFrame }) {
  const tracker = createTracker();
  const commands = [];
  let sentSettings = null;
  return {
    sendCommand(command) {
      commands.push(command);
      golfer.handleCommand(command);
    },
    analyzeFrame(frame) {
      if (sentSettings !== scene.getSettings()) {
        sentSettings = scene.getSettings();
        commands.unshift({ type: 'setCamera', ...scene.getCamera() });
      }
      commands.splice(0).forEach(command => applyCommand(tracker, command));
      const events = processFrame(tracker, frame) ?? [];
      events.forEach(golfer.handleEvent);
      if (events.some(({ type }) => type === 'status')) {
        sentSettings = null;
      }
      return JSON.parse(JSON.stringify(events));
    },
  };
}

export default function createFakeCameraView({ scene, frameLoop, golfer, store }) {
  function registerView(view) {
    store.setState({ view });
  }

  function releaseView() {
    store.setState({ onError: null });
    golfer.handleCommand({ type: 'reset' });
  }

  function FakeCameraView({
    style = null,
    position,
    isActive,
    frameAnalyzer,
    onEvent,
    onGeometry,
    onError,
    ref = null,
  }) {
    const [analysis] = useState(() => createAnalysis(scene, golfer, frameAnalyzer));
    const [recorder] = useState(() => createRecorder(scene, store));
    const { settings, positions } = useStore(frameLoop.pictureStore);
    const handlers = useRef(null);

    useEffect(() => {
      handlers.current = { onEvent, onGeometry };
      store.setState({ onError });
    }, [onEvent, onGeometry, onError]);

    useImperativeHandle(
      ref,
      () => ({ ...recorder, sendCommand: analysis.sendCommand, focusAt: async () => {} }),
      [analysis, recorder],
    );

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      if (scene.getSettings().isMirrored !== (position === 'front')) {
        scene.setMirrored(position === 'front');
      }
      handlers.current.onGeometry(GEOMETRY);
      return frameLoop.addFrameListener(frame => {
        const events = analysis.analyzeFrame(frame);
        events.forEach(event => handlers.current.onEvent(event));
        return events.some(({ type }) => type !== 'status');
      });
    }, [analysis, isActive, position]);

    useEffect(() => releaseView, []);

    return (
      <View ref={registerView} style={style} testID="camera-view">
        <ScenePicture settings={settings} positions={positions} />
      </View>
    );
  }

  FakeCameraView.propTypes = cameraViewPropTypes;

  return FakeCameraView;
}
