import renderCameraView from '../../../test/native/renderCameraView';

/** Emits each command as an event, and throws on a `fail` command. */
const echoAnalyzer = {
  createTracker: () => {
    'worklet';

    return [];
  },
  applyCommand: (commands, command) => {
    'worklet';

    if (command.type === 'fail') {
      throw new Error('invalid command');
    }
    commands.push(command);
  },
  processFrame: commands => {
    'worklet';

    return commands.length > 0 ? commands.splice(0) : null;
  },
};

function renderEchoCamera(options) {
  return renderCameraView({ frameAnalyzer: echoAnalyzer, platform: 'android', ...options });
}

function getEchoedTypes(events) {
  return events.map(event => event.type).filter(type => type !== 'setCamera');
}

function makeFramesUnreadable({ hardware }) {
  const toArrayBuffer = () => {
    throw new Error('Failed to lock HardwareBuffer');
  };
  const frame = { ...hardware.captureFrame(), toArrayBuffer };
  jest.spyOn(hardware, 'captureFrame').mockReturnValue(frame);
}

beforeEach(() => jest.useFakeTimers());

describe('CameraView', () => {
  it('reports the geometry once', async () => {
    const { deliverFrames, geometries } = renderEchoCamera();

    await deliverFrames(300);

    expect(geometries).toEqual([
      {
        width: 1280,
        height: 720,
        rotationDeg: 90,
        isPreviewMirrored: false,
        isClipMirrored: false,
      },
    ]);
  });

  it.each([
    ['ios', 'back'],
    ['ios', 'front'],
    ['android', 'back'],
    ['android', 'front'],
  ])('describes the %s %s camera to the analyzer', async (platform, position) => {
    const { deliverFrames, events, scene } = renderEchoCamera({ platform, position });
    scene.setPose({ rollDeg: 7 });

    await deliverFrames(200);

    const { fieldOfViewDeg, gravity, isMirrored } = scene.getCamera();
    expect(events[0]).toEqual({
      type: 'setCamera',
      fieldOfViewDeg: expect.closeTo(fieldOfViewDeg, 2),
      gravity: gravity.map(value => expect.closeTo(value, 6)),
      isMirrored,
    });
  });

  it('applies every command once and in order, including those before the first frame', async () => {
    const { camera, deliverFrames, events } = renderEchoCamera();

    camera.sendCommand({ type: 'reset' });
    camera.sendCommand({ type: 'arm' });
    await deliverFrames(200);
    camera.sendCommand({ type: 'arm' });
    camera.sendCommand({ type: 'disarm' });
    await deliverFrames(500);

    expect(getEchoedTypes(events)).toEqual(['reset', 'arm', 'arm', 'disarm']);
  });

  it('reports an analyzer error and continues with the next command', async () => {
    const { camera, deliverFrames, events, errorMessages } = renderEchoCamera();

    camera.sendCommand({ type: 'fail' });
    camera.sendCommand({ type: 'arm' });
    await deliverFrames(200);

    expect(errorMessages).toEqual(['Frame processing failed: invalid command']);
    expect(getEchoedTypes(events)).toEqual(['arm']);
  });

  it('reports unreadable frames once, and only when they persist', async () => {
    const { deliverFrames, errorMessages, nativeState } = renderEchoCamera();
    makeFramesUnreadable(nativeState);

    await deliverFrames(300);
    expect(errorMessages).toEqual([]);

    await deliverFrames(1000);
    expect(errorMessages).toEqual(['Frame processing failed: Failed to lock HardwareBuffer']);
  });

  it('reports errors of the session, and leaves those of a recording to the recorder', () => {
    const { errorMessages, nativeState } = renderEchoCamera();

    nativeState.cameraProps.onError({ code: 'capture/unknown', message: 'writer failed' });
    nativeState.cameraProps.onError({ code: 'device/camera-already-in-use', message: 'in use' });

    expect(errorMessages).toEqual(['in use']);
  });

  it('focuses at a view point', async () => {
    const { camera, nativeState } = renderEchoCamera();

    await camera.focusAt([120, 340]);

    expect(nativeState.focusPoint).toEqual({ x: 120, y: 340 });
  });
});
