import { fireEventAsync, screen } from '@testing-library/react-native';
import { readRecords } from '../../../dev/storedRecords';
import DrillScreen from '../../../src/screens/practice/DrillScreen';
import { buildSession } from '../../../test/builders';
import {
  advanceTime,
  armCapture,
  emitEvents,
  listRouteNames,
  listUtterances,
  openPractice,
  pressButton,
  strikePutt,
} from '../../../test/captureDriver';
import { buildAngleStrokes, buildDrillRecords } from '../../../test/drillBuilders';
import { ARMED_EVENT, PUTT_FAILED_EVENT } from '../../../test/trackerEvents';

const THIS_MORNING = new Date(2027, 0, 8, 9).toISOString();
const LAST_NIGHT = new Date(2027, 0, 7, 23).toISOString();
const CALIBRATED_SETTINGS = {
  surfaceName: 'Home mat',
  surfaces: [{ name: 'Home mat', calibrations: [{ captureFps: 240, stimpFt: 6 }] }],
};

jest.mock('../../../src/design-system/components/Illustration', () => () => null);
jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

const openHome = options => openPractice({ components: { Drill: DrillScreen }, ...options });
const readSessions = async services => (await readRecords(services)).sessions;
const getLiveScore = () => screen.getByTestId('drill-live-score');

function openHomeWithOpenGate(startedAt, anglesDeg) {
  const sessionFields = { startedAt, endedAt: null };
  return openHome({
    records: buildDrillRecords('gate', buildAngleStrokes(anglesDeg), sessionFields),
  });
}

async function openIntroduction(drillType) {
  await fireEventAsync.press(screen.getByTestId(`drill-${drillType}`));
  await advanceTime(0);
}

async function startDrill(drillType, options) {
  const services = await openHome(options);
  await openIntroduction(drillType);
  await pressButton('Start drill');
  await armCapture(services);
  return services;
}

describe('the introduction', () => {
  const records = {
    sessions: [buildSession({ drillType: 'gate', drillScore: 7, startedAt: LAST_NIGHT })],
  };

  it('shows the personal best before the camera opens', async () => {
    const { camera } = await openHome({ records });
    await openIntroduction('gate');

    expect(screen.getByTestId('personal-best')).toHaveTextContent(/Yesterday7 of 10/);
    expect(camera.view.mountCount).toBe(0);
  });

  it('retries a failed read of the personal best', async () => {
    const { keyValueStorage } = await openHome({ records });
    keyValueStorage.controls.setReadsFailing(true);
    await openIntroduction('gate');
    expect(screen.getByText("Couldn't load your personal best")).toBeOnTheScreen();

    keyValueStorage.controls.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByTestId('personal-best')).toHaveTextContent(/7 of 10/);
  });
});

describe('a drill in progress', () => {
  it('continues a run across a failed detection', async () => {
    const services = await startDrill('streak');
    await strikePutt(services);
    await emitEvents(services, ARMED_EVENT, PUTT_FAILED_EVENT);
    await advanceTime(0);
    expect(screen.getByText('No penalty')).toBeOnTheScreen();

    await strikePutt(services);

    expect(getLiveScore()).toHaveTextContent('2 in a row');
    expect(screen.getByText(/3 chances left/)).toBeOnTheScreen();
  });

  it.each([
    ['no calibration', {}, 240, "Holed. That's one."],
    ['a calibration at another frame rate', CALIBRATED_SETTINGS, 60, "Holed. That's one."],
    ['a calibration', CALIBRATED_SETTINGS, 240, 'Short. 2 chances left.'],
  ])('judges a slow Streak putt with %s', async (_, settings, captureFps, expectedText) => {
    const services = await startDrill('streak', { settings });
    await strikePutt(services, { speedMps: 1, captureFps });

    expect(listUtterances(services).pop()).toBe(expectedText);
  });

  it('repeats the gate of a deleted putt', async () => {
    const services = await startDrill('gate');
    await strikePutt(services);
    await strikePutt(services);
    await emitEvents(services, ARMED_EVENT);
    await pressButton('Delete putt');

    expect(getLiveScore()).toHaveTextContent('1 of 10');
    expect(listUtterances(services).pop()).toBe('Within 3 degrees. Ready.');
  });

  it('shows no target distance or offline miss in a Ladder', async () => {
    const services = await startDrill('ladder');
    expect(screen.getByText('Putt 1 · No need to tap')).toBeOnTheScreen();

    await strikePutt(services);

    expect(screen.getByTestId('result-distance')).toBeOnTheScreen();
    expect(screen.queryByText(/Target|Offline/)).toBeNull();
  });

  it('returns to Setup to move the line', async () => {
    await startDrill('gate');

    await pressButton('Move the line');

    expect(screen.getByText('Your line is set')).toBeOnTheScreen();
  });

  it('keeps its score when it is ended early', async () => {
    const services = await startDrill('ladder');
    await strikePutt(services, { speedMps: 1 });
    await strikePutt(services, { speedMps: 1.1 });
    expect(screen.getByText('Good step +21%')).toBeOnTheScreen();

    await pressButton('End session');

    expect(await readSessions(services)).toMatchObject([{ drillType: 'ladder', drillScore: 1 }]);
  });
});

describe('a drill left open', () => {
  it('resumes at its next putt and finishes by itself', async () => {
    const services = await openHomeWithOpenGate(THIS_MORNING, Array(9).fill(2));
    await pressButton('Resume');
    await armCapture(services);
    await strikePutt(services);

    expect(listUtterances(services)).toEqual([
      'Last putt. Within 1 degree. Ready.',
      'Through. Drill complete. You scored 7 out of 10. A new personal best!',
    ]);
    expect(await readSessions(services)).toMatchObject([{ drillScore: 7 }]);
    expect(listRouteNames()).toEqual(['Tabs', 'SessionSummary']);
  });

  it('opens the summary when its last putt is already stored', async () => {
    const services = await openHomeWithOpenGate(THIS_MORNING, Array(10).fill(2));
    await pressButton('Resume');

    expect(await readSessions(services)).toMatchObject([{ drillScore: 6 }]);
    expect(listRouteNames()).toEqual(['Tabs', 'SessionSummary']);
  });

  it('can be ended by hand after the automatic finish fails', async () => {
    const services = await openHomeWithOpenGate(THIS_MORNING, Array(9).fill(2));
    await pressButton('Resume');
    await armCapture(services);
    const { setWritesFailing } = services.keyValueStorage.controls;
    // The result is spoken after the putt is stored and before the session is ended.
    jest
      .spyOn(services.speech, 'speakText')
      .mockImplementationOnce(async () => setWritesFailing(true));
    await strikePutt(services);
    expect(screen.getByText(/Couldn't end the session/)).toBeOnTheScreen();

    setWritesFailing(false);
    await pressButton('End session');

    expect(await readSessions(services)).toMatchObject([{ drillScore: 7 }]);
  });

  it('is closed with its score on a later day', async () => {
    const services = await openHomeWithOpenGate(LAST_NIGHT, [0, 5, 0]);

    expect(await readSessions(services)).toMatchObject([{ endedAt: LAST_NIGHT, drillScore: 2 }]);
    expect(screen.getByTestId('drill-gate')).toHaveTextContent(/Best 2/);
  });
});
