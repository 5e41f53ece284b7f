/**
 * The state of one mounted camera. Every tracker event and user action goes through
 * `dispatchEvent`, which advances the pure states and then commands the tracker and the recorder.
 */

import { createStore } from 'zustand';
import { createAimState, reduceAim } from '../domain/capture/aimState';
import { INITIAL_CAPTURE_STATE, reduceCapture } from '../domain/capture/captureMachine';
import { getRecordingMode } from '../domain/capture/recordingPolicy';
import listTrackerCommands from '../domain/capture/trackerCommands';
import { getDisplayFps } from '../domain/frameRate';
import createClipRecorder from '../services/capture/createClipRecorder';

export default function createCaptureStore({ files, targetDistanceM, aimMode }) {
  let camera = null;

  return createStore((set, get) => {
    const recorder = createClipRecorder({ getCamera: () => camera, files, onChange: set });

    function updateRecorder(previousMode, mode, event) {
      if (mode === 'off' && previousMode !== 'off') {
        recorder.cancelRecording();
      } else if (mode === 'address' && previousMode !== 'address') {
        recorder.startRecording();
      } else if (mode === 'address' && event.type === 'status') {
        recorder.restartIfDue(event);
      }
    }

    function dispatchEvent(event) {
      const previous = get();
      set({
        machine: reduceCapture(previous.machine, event),
        aim: reduceAim(previous.aim, event),
        ...(event.type === 'status' && { fps: getDisplayFps(event.fps), framing: event.framing }),
      });
      listTrackerCommands(previous, get(), event).forEach(command => camera?.sendCommand(command));
      updateRecorder(getRecordingMode(previous.machine), getRecordingMode(get().machine), event);
    }

    return {
      machine: INITIAL_CAPTURE_STATE,
      aim: createAimState({ targetDistanceM, aimMode }),
      geometry: null,
      fps: null,
      framing: null,
      isRecording: false,
      isStorageLow: false,
      /** The CameraView's React key: a failed camera recovers only by remounting. */
      cameraKey: 0,

      recorder,
      dispatchEvent,
      setGeometry: geometry => set({ geometry }),
      focusCamera: viewPoint => camera?.focusAt(viewPoint),

      /** The CameraView's `ref` callback. */
      attachCamera(handle) {
        camera = handle;
      },

      /** Locks the ball where it last was. After a moved phone, the tracker searches by itself. */
      relockBall() {
        const { ball, ballPoint } = get().aim;
        if (ballPoint && !get().machine.hasPhoneMoved) {
          dispatchEvent({ type: 'ballPlaced', point: ball ? [ball.x, ball.y] : ballPoint });
        }
      },

      restartCamera() {
        set({ cameraKey: get().cameraKey + 1 });
        dispatchEvent({ type: 'cameraRestarted' });
      },
    };
  });
}
