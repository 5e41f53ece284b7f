import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { readRecords } from '../../../dev/storedRecords';
import { loadSettingChoices } from '../../../src/services/settingsStorage';
import { renderProfile } from '../../../test/accountScreens';
import { buildPutt, buildSession } from '../../../test/builders';
import { armCapture, openPractice, pressButton, strikePutt } from '../../../test/captureDriver';

const THIS_MORNING = new Date(2027, 0, 8, 9).toISOString();
const LAST_NIGHT = new Date(2027, 0, 7, 23).toISOString();

// Its hundreds of shapes would take most of each test's time.
jest.mock('../../../src/design-system/components/Illustration', () => () => null);
jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

function buildOpenRecords(createdAt, sessionFields) {
  const session = buildSession({ startedAt: createdAt, endedAt: null, ...sessionFields });
  return { sessions: [session], putts: [buildPutt({ sessionId: session.id, createdAt })] };
}

const readSessions = async services => (await readRecords(services)).sessions;
const readSettings = services => loadSettingChoices(services.keyValueStorage);

describe('a session left open', () => {
  it('is resumed on the same day', async () => {
    const services = await openPractice({ records: buildOpenRecords(THIS_MORNING) });
    await pressButton('Resume');
    await armCapture(services);
    await strikePutt(services);

    const { sessions, putts } = await readRecords(services);
    expect(sessions).toHaveLength(1);
    expect(putts.map(putt => putt.index)).toEqual([1, 2]);
  });

  it('ends at its last putt on a later day', async () => {
    const services = await openPractice({ records: buildOpenRecords(LAST_NIGHT) });

    expect(await readSessions(services)).toMatchObject([{ endedAt: LAST_NIGHT }]);
    expect(screen.getByText('No putts yet — start a session')).toBeOnTheScreen();
  });

  it('ends at its last putt once a later session has been played', async () => {
    const { sessions, putts } = buildOpenRecords(THIS_MORNING);
    const laterSession = buildSession();
    sessions.push(laterSession);
    putts.push(buildPutt({ sessionId: laterSession.id }));
    const services = await openPractice({ records: { sessions, putts } });

    expect((await readSessions(services))[0].endedAt).toBe(THIS_MORNING);
  });

  it('is discarded when it has no putts', async () => {
    const services = await openPractice({
      records: { sessions: [buildSession({ endedAt: null })] },
    });

    expect(await readSessions(services)).toEqual([]);
  });

  it('stays open when it belongs to the virtual green', async () => {
    const services = await openPractice({
      records: buildOpenRecords(LAST_NIGHT, { kind: 'green' }),
    });

    expect(await readSessions(services)).toMatchObject([{ endedAt: null }]);
  });
});

describe('without a connection', () => {
  const disconnectNetwork = ({ network }) =>
    act(async () => network.controls.setConnectionType('none'));

  it('tells a signed-in user that putts upload later', async () => {
    const { services } = await renderProfile({ puttFields: [] });
    await fireEventAsync.press(screen.getByTestId('tab-Practice'));

    await disconnectNetwork(services);

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('promises a guest no upload', async () => {
    await disconnectNetwork(await openPractice());

    expect(screen.queryByText(/^You're offline/)).toBeNull();
  });
});

describe('target distance', () => {
  it('applies a typed value without waiting for the keyboard to close', async () => {
    const services = await openPractice();
    await fireEventAsync.changeText(screen.getByTestId('target-distance'), '4,2');

    expect((await readSettings(services)).targetDistanceM).toBe(4.2);
  });

  it('names the range and keeps the earlier distance when typing leaves it', async () => {
    const services = await openPractice();
    await fireEventAsync.changeText(screen.getByTestId('target-distance'), '2');
    await fireEventAsync.changeText(screen.getByTestId('target-distance'), '25');

    expect(screen.getByText('Enter a distance from 0.5 m to 20.0 m.')).toBeOnTheScreen();
    expect((await readSettings(services)).targetDistanceM).toBe(3);
  });
});

describe('green speed', () => {
  const settings = {
    surfaces: [{ name: 'Home mat', calibrations: [{ captureFps: 240, stimpFt: 6 }] }],
    surfaceName: 'Home mat',
  };

  it('leaves the surface when the stimp is set by hand', async () => {
    const services = await openPractice({ settings });
    await pressButton('Home mat');
    await pressButton('Faster green');

    expect(await readSettings(services)).toMatchObject({ stimpFt: 9.5, surfaceName: null });
  });

  it('restores a deleted surface on Undo', async () => {
    const services = await openPractice({ settings });
    await pressButton('Home mat');
    await pressButton('Delete Home mat');
    expect(screen.getByLabelText('Stimp 9')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(await readSettings(services)).toMatchObject(settings);
  });

  it('offers calibration again on request', async () => {
    const services = await openPractice({ settings });
    await pressButton('Home mat');
    await pressButton('Calibrate with a putt');
    await armCapture(services);
    await strikePutt(services);

    expect(screen.getByText('How far did that putt roll?')).toBeOnTheScreen();
  });
});
