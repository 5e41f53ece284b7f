import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { readRecords } from '../../../dev/storedRecords';
import ReplayScreen from '../../../src/screens/review/ReplayScreen';
import {
  advanceTime,
  emitEvents,
  listRouteNames,
  listUtterances,
  openSetup,
  pressButton,
  setLine,
  startSession,
  strikePutt,
} from '../../../test/captureDriver';
import changeAppState from '../../../test/changeAppState';
import createScriptedCamera from '../../../test/createScriptedCamera';
import {
  ARMED_EVENT,
  buildMeasuredEvent,
  buildStatusEvent,
  PUTT_FAILED_EVENT,
} from '../../../test/trackerEvents';

const readPutts = async services => (await readRecords(services)).putts;

jest.mock('../../../src/design-system/components/Illustration', () => () => null);
jest.useFakeTimers();

describe('Setup', () => {
  it('opens the camera when the user returns from settings with the permission', async () => {
    const camera = createScriptedCamera();
    camera.controls.setPermission('denied');
    await openSetup({ camera });
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await changeAppState('background');
    camera.controls.setPermission('granted');
    await changeAppState('active');

    expect(screen.getByText('Tap the ball')).toBeOnTheScreen();
  });

  it('says when the phone has no camera', async () => {
    const camera = createScriptedCamera();
    camera.controls.setCameraAvailable(false);
    await openSetup({ camera });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  it('says when the phone has no gravity sensor', async () => {
    const { camera } = await openSetup();
    await act(async () => camera.view.props.onError({ code: 'noGravity' }));

    expect(screen.getByText("Can't read the phone's tilt")).toBeOnTheScreen();
  });

  it('keeps a running camera mounted when the list of cameras changes', async () => {
    const services = await startSession();
    services.camera.controls.setCameraAvailable(false);
    await strikePutt(services);

    expect(screen.getByTestId('result-speed')).toBeOnTheScreen();
  });

  it('warns of a frame rate below 60', async () => {
    const services = await openSetup();
    await emitEvents(services, buildStatusEvent({ fps: 30 }));

    expect(screen.getByText('Slow-motion not supported; results approximate')).toBeOnTheScreen();
  });

  it.each([
    ['Target', 'setTarget', 319],
    ['Ball', 'lockBall', 799],
  ])('nudges the %s point by one pixel', async (label, type, expectedX) => {
    const services = await openSetup();
    await setLine(services);
    await pressButton(label);
    await pressButton('Nudge up');

    expect(services.camera.handle.sendCommand).toHaveBeenLastCalledWith(
      expect.objectContaining({ type, point: [expect.closeTo(expectedX), 360] }),
    );
  });

  it('remounts a failed camera and looks for the same ball', async () => {
    const { camera } = await startSession();
    await act(async () => camera.view.props.onError(new Error('The camera is in use')));
    await pressButton('Try again');

    expect(camera.view.mountCount).toBe(2);
    expect(camera.handle.sendCommand).toHaveBeenLastCalledWith({
      type: 'lockBall',
      point: [800, 360],
    });
  });
});

describe('storing putts', () => {
  it('keeps the measurement when the recording fails', async () => {
    const services = await startSession();
    services.camera.handle.stopRecording.mockRejectedValueOnce(new Error('The encoder failed'));
    await strikePutt(services);

    expect(await readPutts(services)).toMatchObject([{ speedMps: 2, clipLocalUri: null }]);
    expect(screen.getByText(/Couldn't record the replay/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Replay')).toBeDisabled();
  });

  it('warns and keeps only the stats under 200 MB', async () => {
    const services = await startSession();
    services.files.controls.setFreeBytes(150e6);
    await strikePutt(services);

    expect(await readPutts(services)).toMatchObject([{ speedMps: 2, clipLocalUri: null }]);
    expect(screen.getByText(/Less than 200 MB free/)).toBeOnTheScreen();
  });

  it('stores the putt and its clip once when a failed save is retried', async () => {
    const services = await startSession();
    services.keyValueStorage.controls.setWritesFailing(true);
    await strikePutt(services);
    expect(screen.getByText("Couldn't save this putt")).toBeOnTheScreen();

    services.keyValueStorage.controls.setWritesFailing(false);
    await pressButton('Try again');

    const [clip] = await services.files.listClips();
    expect(await readPutts(services)).toMatchObject([{ index: 1, clipLocalUri: clip.name }]);
  });

  it('deletes the clip of a putt that is discarded after a failed save', async () => {
    const services = await startSession();
    services.keyValueStorage.controls.setWritesFailing(true);
    await strikePutt(services);

    await pressButton('Discard putt');

    expect(await services.files.listClips()).toEqual([]);
  });

  it('measures later putts against a changed target distance', async () => {
    const services = await startSession();
    await strikePutt(services);
    await fireEventAsync.press(screen.getByTestId('edit-target'));
    await pressButton('Longer');
    await pressButton('Done');
    await strikePutt(services);

    expect(await readPutts(services)).toMatchObject([
      { targetDistanceM: 3 },
      { targetDistanceM: 3.5 },
    ]);
  });

  it('deletes a putt and its clip only when Undo expires', async () => {
    const services = await startSession();
    await strikePutt(services);
    await pressButton('Delete putt');
    expect(await readPutts(services)).toHaveLength(1);

    await advanceTime(4000);
    expect(await readPutts(services)).toEqual([]);
    expect(await services.files.listClips()).toEqual([]);
  });

  it('brings a deleted putt back on Undo', async () => {
    const services = await startSession();
    await strikePutt(services);
    await pressButton('Delete putt');
    await pressButton('Undo');
    await advanceTime(4000);

    expect(await readPutts(services)).toHaveLength(1);
    expect(screen.getByTestId('last-putt')).toBeOnTheScreen();
  });
});

describe('hands-free play', () => {
  it('re-arms three seconds after the result has been spoken', async () => {
    const services = await startSession();
    let finishSpeech;
    services.speech.speakText = () =>
      new Promise(resolve => {
        finishSpeech = resolve;
      });
    await strikePutt(services);
    await emitEvents(services, ARMED_EVENT);
    await advanceTime(5000);

    await act(async () => finishSpeech());
    await advanceTime(2900);
    expect(screen.getByText('Ready for the next putt in 1 s')).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('speaks a failed putt', async () => {
    const services = await startSession();
    await emitEvents(services, PUTT_FAILED_EVENT);

    expect(listUtterances(services)).toEqual([
      'Ready',
      "Couldn't see the ball. Check lighting and framing.",
    ]);
  });

  it('says nothing more once muted', async () => {
    const services = await startSession();
    await pressButton('Voice');
    await strikePutt(services);

    expect(listUtterances(services)).toEqual(['Ready']);
  });

  it('chimes briefly on arming when the voice is muted', async () => {
    const { audio } = await startSession({ settings: { isVoiceEnabled: false } });
    expect(audio.controls.getPlayback()).toMatchObject({ volume: 1 });

    await advanceTime(1500);

    expect(audio.controls.getPlayback()).toBeNull();
  });

  it('does not chime over the voice', async () => {
    const { audio } = await startSession();

    expect(audio.controls.getPlayback()).toBeNull();
  });

  it('plays tempo ticks over the ball only, and no haptics', async () => {
    const services = await startSession();
    await pressButton('Tempo ticks');
    await advanceTime(900);
    expect(services.audio.controls.getPlayback().volume).toBe(1);

    await strikePutt(services);
    expect(services.audio.controls.getPlayback().volume).toBe(0);
    expect(services.haptics.controls.impacts).toEqual([]);
  });

  it('stops the camera during a call and resumes with no touch', async () => {
    const services = await startSession();
    await changeAppState('inactive');
    expect(services.camera.view.props.isActive).toBe(false);

    await changeAppState('active');
    await emitEvents(services, ARMED_EVENT);
    expect(services.camera.view.props.isActive).toBe(true);
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('keeps the screen awake until three minutes pass without a ball', async () => {
    const services = await startSession();
    await emitEvents(services, 'ballLost', buildStatusEvent({ timestampMs: 0 }));
    expect(services.keepAwake.controls.isActive()).toBe(true);

    await emitEvents(services, buildStatusEvent({ timestampMs: 180_000 }));
    expect(services.keepAwake.controls.isActive()).toBe(false);
    expect(services.camera.view.props.isActive).toBe(false);
  });
});

describe('calibration', () => {
  const FIRST_SESSION = { settings: { hasOfferedCalibration: false } };

  it('is spoken once, and putts go on while it is unanswered', async () => {
    const services = await startSession(FIRST_SESSION);
    await strikePutt(services);
    await strikePutt(services);

    expect(listUtterances(services).filter(text => text.includes('calibrate'))).toHaveLength(1);
    expect(await readPutts(services)).toHaveLength(2);
  });

  it('is not offered in a later session', async () => {
    await strikePutt(await startSession());

    expect(screen.queryByTestId('calibration-offer')).not.toBeOnTheScreen();
  });

  it('applies to later putts at the same frame rate only', async () => {
    const services = await startSession(FIRST_SESSION);
    await strikePutt(services);
    await fireEventAsync.press(screen.getByTestId('calibration-offer'));
    await fireEventAsync.changeText(screen.getByLabelText('Distance rolled'), '2,2');
    await pressButton('Save calibration');
    await strikePutt(services);
    await strikePutt(services, { captureFps: 60 });

    expect((await readPutts(services)).map(putt => putt.stimpFt)).toEqual([9, 6.04, 9]);
  });

  it('stays with the offered putt when another is stored meanwhile', async () => {
    const services = await startSession(FIRST_SESSION);
    await strikePutt(services);
    await emitEvents(services, ARMED_EVENT, 'impact', buildMeasuredEvent());
    await fireEventAsync.press(screen.getByTestId('calibration-offer'));
    await advanceTime(1000);

    expect(await readPutts(services)).toHaveLength(2);
    expect(screen.getByText(/^We estimated 3.28 m for putt 1/)).toBeOnTheScreen();
  });

  it.each([
    ['far', 'Enter the distance as a number, such as 2.5.'],
    ['30', 'A putt at this speed rolls between 0.73 m and 7.28 m. Check the distance.'],
  ])('explains why "%s" is refused', async (text, expectedMessage) => {
    await strikePutt(await startSession(FIRST_SESSION));
    await fireEventAsync.press(screen.getByTestId('calibration-offer'));
    await fireEventAsync.changeText(screen.getByLabelText('Distance rolled'), text);
    await pressButton('Save calibration');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('keeps the camera mounted but inactive under Replay', async () => {
    const services = await startSession();
    await strikePutt(services);
    await pressButton('Replay');

    expect(services.camera.view).toMatchObject({ mountCount: 1, props: { isActive: false } });
  });

  it("expects the next putt after Replay's Next putt", async () => {
    const services = await startSession({ components: { Replay: ReplayScreen } });
    await strikePutt(services);
    // The scripted recording is not a playable video.
    await services.files.deleteClip((await readPutts(services))[0].clipLocalUri);
    await pressButton('Replay');

    await pressButton('Next putt');

    expect(screen.getByText('Place a ball')).toBeOnTheScreen();
    expect(services.camera.handle.sendCommand).toHaveBeenLastCalledWith({
      type: 'arm',
      isAutomatic: false,
    });
  });

  it('cannot be ended while a putt is being measured', async () => {
    const services = await startSession();
    await pressButton('Close');
    await emitEvents(services, 'impact');

    await pressButton('End session');

    expect(listRouteNames()).toEqual(['Tabs', 'Capture']);
  });

  it.each(['Close', 'End session'])('asks after %s over the camera, and can go on', async label => {
    await startSession();
    await pressButton(label);
    await pressButton('Keep putting');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('ends the session and shows its summary', async () => {
    const services = await startSession();
    await strikePutt(services);
    await pressButton('End session');

    expect(listRouteNames()).toEqual(['Tabs', 'SessionSummary']);
    expect((await readRecords(services)).sessions).toMatchObject([{ endedAt: expect.any(String) }]);
    expect(services.keepAwake.controls.isActive()).toBe(false);
  });

  it('discards a session whose only putt was just deleted', async () => {
    const services = await startSession();
    await strikePutt(services);
    await pressButton('Delete putt');
    await pressButton('Close');
    await pressButton('End session');

    expect(listRouteNames()).toEqual(['Tabs']);
    expect(await readRecords(services)).toMatchObject({ sessions: [], putts: [] });
  });
});
