/**
 * Runs a frame analyzer in VisionCamera's worklet runtime.
 *
 * Objects cross between runtimes as host objects that lock on every access. Commands and messages
 * therefore travel as JSON strings, and the tracker lives on the worklet runtime's `global`, which
 * holds the state of one pipeline at a time.
 */

/* eslint no-param-reassign: ["error", { "props": false }] -- worklets update their state in place */

import { Platform } from 'react-native';
import { createFrameProcessor } from 'react-native-vision-camera';
import { Worklets } from 'react-native-worklets-core';
import { readLumaFrame } from './lumaFrame';

// Android sometimes fails to lock a buffer; that is a dropped frame unless it persists.
const MAX_UNREADABLE_FRAME_COUNT = 30;

let pipelineCount = 0;

function getWorkletState(pipelineId, createTracker) {
  'worklet';

  if (global.framePipelineState?.pipelineId !== pipelineId) {
    global.framePipelineState = {
      pipelineId,
      tracker: createTracker(),
      layoutKey: '',
      commandsJson: '',
      hasCamera: false,
      unreadableFrameCount: 0,
    };
  }
  return global.framePipelineState;
}

/** Returns the frame's layout when it differs from that of the previous frame, or else null. */
function detectLayoutChange(state, frame) {
  'worklet';

  const { width, height, orientation, isMirrored } = frame;
  const layoutKey = `${width} ${height} ${orientation} ${isMirrored}`;
  if (layoutKey === state.layoutKey) {
    return null;
  }
  state.layoutKey = layoutKey;
  state.hasCamera = false;
  return { width, height, orientation, isMirrored };
}

function applyNewCommands(state, commandsJson, appliedSequence, applyCommand) {
  'worklet';

  if (commandsJson === state.commandsJson) {
    return;
  }
  JSON.parse(commandsJson).forEach(({ sequence, command }) => {
    if (sequence > appliedSequence.value) {
      appliedSequence.value = sequence;
      state.hasCamera = state.hasCamera || command.type === 'setCamera';
      applyCommand(state.tracker, command);
    }
  });
  state.commandsJson = commandsJson;
}

function tryReadLumaFrame(state, frame, platform) {
  'worklet';

  try {
    const lumaFrame = readLumaFrame(frame, platform);
    state.unreadableFrameCount = 0;
    return lumaFrame;
  } catch (error) {
    state.unreadableFrameCount += 1;
    if (state.unreadableFrameCount >= MAX_UNREADABLE_FRAME_COUNT) {
      throw error;
    }
    return null;
  }
}

/** After each `onLayout(frameLayout)`, frames are skipped until a `setCamera` command arrives. */
export default function createFramePipeline(frameAnalyzer, { onLayout, onEvent, onError }) {
  const { createTracker, applyCommand, processFrame } = frameAnalyzer;
  pipelineCount += 1;
  const pipelineId = pipelineCount;
  const platform = Platform.OS;

  // Each shared value has one writer: the app for `commandsJson`, and the worklet for the others.
  const commandsJson = Worklets.createSharedValue('[]');
  const appliedSequence = Worklets.createSharedValue(0);
  const latestTimestampMs = Worklets.createSharedValue(0);
  const isFailing = Worklets.createSharedValue(false);
  let pendingCommands = [];
  let sentSequence = 0;

  const sendToApp = Worklets.createRunOnJS(json => {
    const { layout, events, errorMessage } = JSON.parse(json);
    if (layout) {
      onLayout(layout);
    } else if (events) {
      events.forEach(event => onEvent(event));
    } else {
      onError(new Error(`Frame processing failed: ${errorMessage}`));
    }
  });

  const frameProcessor = createFrameProcessor(frame => {
    'worklet';

    // VisionCamera treats an uncaught error as fatal.
    try {
      const state = getWorkletState(pipelineId, createTracker);
      applyNewCommands(state, commandsJson.value, appliedSequence, applyCommand);
      const layout = detectLayoutChange(state, frame);
      if (layout) {
        sendToApp(JSON.stringify({ layout }));
      }
      const lumaFrame = state.hasCamera ? tryReadLumaFrame(state, frame, platform) : null;
      if (lumaFrame) {
        latestTimestampMs.value = lumaFrame.timestampMs;
        const events = processFrame(state.tracker, lumaFrame);
        if (events) {
          sendToApp(JSON.stringify({ events }));
        }
        isFailing.value = false;
      }
    } catch (error) {
      if (!isFailing.value) {
        isFailing.value = true;
        sendToApp(JSON.stringify({ errorMessage: error.message }));
      }
    }
  });

  return {
    frameProcessor,
    getLatestTimestampMs: () => latestTimestampMs.value,
    /** The command stays in the shared list until the worklet has applied it. */
    sendCommand(command) {
      sentSequence += 1;
      pendingCommands = pendingCommands.filter(({ sequence }) => sequence > appliedSequence.value);
      pendingCommands.push({ sequence: sentSequence, command });
      commandsJson.value = JSON.stringify(pendingCommands);
    },
  };
}
