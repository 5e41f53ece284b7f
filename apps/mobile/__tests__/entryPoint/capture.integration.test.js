import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  getClipPath,
  launchAsGuest,
  mockPhone,
  pressTestId,
  readPutts,
} from '../../test/native/phoneDriver';
import { advanceTime, CAMERA_LAYOUT, pressButton, tapCamera } from '../../test/captureDriver';
import changeAppState from '../../test/changeAppState';

jest.useFakeTimers();

const SAVE_DURATION_MS = 1000;

/** The preview shows the 1280×720 buffer turned clockwise. */
function tapBufferPoint([x, y]) {
  const scale = CAMERA_LAYOUT.width / 720;
  return tapCamera(scale * (720 - y), scale * x);
}

async function openSetup(phoneOptions) {
  const phone = await mockPhone(phoneOptions);
  await launchAsGuest();
  await pressTestId('start-session');
  return phone;
}

async function takePutt(phoneOptions) {
  const phone = await openSetup(phoneOptions);
  const { scene, deliverFrames } = phone.camera;
  const layoutEvent = { nativeEvent: { layout: CAMERA_LAYOUT } };
  await fireEventAsync(screen.getByTestId('camera-pane'), 'layout', layoutEvent);
  await deliverFrames(200);
  await tapBufferPoint(scene.getBallPoint());
  await deliverFrames(500);
  await tapBufferPoint(scene.getTargetPoint());
  await pressTestId('start-putting');
  await deliverFrames(1000);
  await deliverFrames(scene.strikeBall({ speedMps: 2.05, startAngleDeg: 2.5 }).durationMs);
  await advanceTime(SAVE_DURATION_MS);
  return phone;
}

describe.each(['ios', 'android'])('a first putt on %s', platform => {
  it('is measured from the frames and shown on the result screen', async () => {
    await takePutt({ platform });

    expect(screen.getByTestId('result-speed')).toHaveTextContent(/^2\.0\d\sm\/s$/);
    expect(screen.getByTestId('result-angle')).toHaveTextContent(/^\+2\.[2-8]°$/);
  });

  it('leaves its clip, and no other file', async () => {
    const { files } = await takePutt({ platform });

    const [putt] = await readPutts();
    expect(putt.clipLocalUri).toBe(`${putt.id}.mp4`);
    expect([...files.keys()]).toEqual([getClipPath(putt)]);
  });
});

it('keeps only the stats when less than 200 MB is free', async () => {
  const { files } = await takePutt({ freeBytes: 150e6 });

  expect(screen.getByText(/^Less than 200 MB free/)).toBeOnTheScreen();
  expect(await readPutts()).toMatchObject([{ status: 'analysed', clipLocalUri: null }]);
  expect(files.size).toBe(0);
});

it("speaks the result in the phone's language", async () => {
  const locale = { languageTags: ['ko-KR'], country: 'KR', usesMetricSystem: true };
  const { utterances } = await takePutt({ locale });

  expect(utterances).toContainEqual(
    expect.objectContaining({ language: 'ko-KR', text: expect.stringContaining('오른쪽') }),
  );
});

it('keeps the screen awake until the user leaves the camera', async () => {
  const phone = await openSetup();
  expect(phone.isScreenKeptAwake).toBe(true);

  await pressButton('Close');

  expect(phone.isScreenKeptAwake).toBe(false);
});

it('stops the camera in the background', async () => {
  const { camera } = await openSetup();
  expect(camera.nativeState.cameraProps.isActive).toBe(true);

  await changeAppState('background');

  expect(camera.nativeState.cameraProps.isActive).toBe(false);
});
