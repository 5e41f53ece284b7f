import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readRecords } from '../../../dev/storedRecords';
import {
  advanceTime,
  armCapture,
  emitEvents,
  listUtterances,
  pressButton,
  strikePutt,
} from '../../../test/captureDriver';
import { buildGame, playPutts, repeatStroke } from '../../../test/greenBuilders';
import {
  openStartingLine,
  pressTestId,
  puttToResult,
  restartApp,
  resumeGame,
  startPractice,
} from '../../../test/greenDriver';
import { ARMED_EVENT, PUTT_FAILED_EVENT } from '../../../test/trackerEvents';

jest.mock('../../../src/design-system/components/Illustration', () => () => null);
jest.useFakeTimers();

const RESULT_DURATION_MS = 3000;

function resumeAtHole(number, hole = { distanceM: 3, slopePct: 0 }) {
  return resumeGame(playPutts(buildGame({ hole }), repeatStroke(number - 1)));
}

/** Makes every write that contains a round fail, and returns the function that undoes it. */
function failRoundWrites({ keyValueStorage }) {
  const { multiSet } = keyValueStorage;
  const writePairs = pairs =>
    pairs.some(([, value]) => value.includes('aimOffsetsDeg'))
      ? Promise.reject(new Error('Storage write failed'))
      : multiSet(pairs);
  jest.spyOn(keyValueStorage, 'multiSet').mockImplementation(writePairs);
  jest.spyOn(keyValueStorage, 'setItem').mockImplementation((...pair) => writePairs([pair]));
  return () =>
    [keyValueStorage.multiSet, keyValueStorage.setItem].forEach(spy => spy.mockRestore());
}

async function readRound(services) {
  return (await readRecords(services)).rounds[0];
}

describe('Green play', () => {
  it('shows and speaks the result only once the ball has stopped', async () => {
    const services = await startPractice();

    await strikePutt(services, { speedMps: 1.7 });
    expect(screen.queryByTestId('green-result')).toBeNull();
    await advanceTime(2800);

    expect(screen.getByTestId('green-result')).toHaveTextContent('Missed by 63 cm');
    expect(listUtterances(services)).toEqual([
      '3 metres. Flat. Ready.',
      'Missed by 63 centimetres, short.',
    ]);
  });

  it('moves to the next hole and announces it without a touch', async () => {
    const services = await resumeAtHole(2, { distanceM: 3, slopePct: 1, slopeSide: 'left' });

    await strikePutt(services, { speedMps: 2.04 });
    await advanceTime(3000);
    await advanceTime(RESULT_DURATION_MS);
    await emitEvents(services, ARMED_EVENT);

    expect(listUtterances(services).slice(1)).toEqual([
      'Holed!',
      'Hole 3. 3 metres. Breaks left. Ready.',
    ]);
  });

  it('measures nothing during the roll-out', async () => {
    const services = await startPractice();

    await strikePutt(services, { speedMps: 2 });
    await strikePutt(services, { speedMps: 1 });

    expect((await readRecords(services)).putts).toHaveLength(1);
  });

  it('replays the last roll-out without counting or announcing it again', async () => {
    const services = await resumeAtHole(2);

    await pressButton('Replay last putt');
    await pressButton('Skip');

    expect(screen.getByTestId('green-result')).toHaveTextContent('Holed');
    expect(screen.getByLabelText('Total putts 1')).toBeOnTheScreen();
    expect(listUtterances(services)).not.toContain('Holed!');
  });

  it('explains a failed detection and charges no stroke', async () => {
    const services = await resumeAtHole(2);

    await emitEvents(services, PUTT_FAILED_EVENT);
    await advanceTime(0);

    expect(screen.getByText(/^Couldn't see the ball/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total putts 1')).toBeOnTheScreen();
  });

  it('shows the ideal speed and line on request in Practice', async () => {
    await startPractice();

    await pressButton('Ideal line');

    expect(screen.getByText('Ideal: 2.04 m/s at 0.0°')).toBeOnTheScreen();
  });

  it('rotates the aim with a drag, and resets it', async () => {
    await startPractice();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('green-aim-drag'), [
        { translationX: 0 },
        { translationX: -24 },
      ]),
    );
    expect(screen.getByTestId('green-aim')).toHaveTextContent('Aim 10 cm left');
    await pressButton('Reset aim');

    expect(screen.getByTestId('green-aim')).toHaveTextContent('Aim at the hole');
  });

  it('shows and speaks a failed save of the round, and saves it on retry', async () => {
    const services = await resumeAtHole(2);
    const restoreWrites = failRoundWrites(services);
    await puttToResult(services, { speedMps: 2 });
    await pressButton('Next hole');
    expect(screen.getByText(/^Couldn't save the round/)).toBeOnTheScreen();
    expect(listUtterances(services).pop()).toMatch(/^Couldn't save the round/);

    restoreWrites();
    await pressButton('Try again');

    expect((await readRound(services)).holes[1].holed).toBe(true);
    expect(screen.queryByText(/^Couldn't save the round/)).toBeNull();
  });

  it('recovers a putt and its aim after a restart before the round was stored', async () => {
    const services = await resumeAtHole(2);
    await pressButton('Aim further right');
    const restoreWrites = failRoundWrites(services);
    await strikePutt(services, { speedMps: 1.7 });
    expect((await readRound(services)).holes[1].puttIds).toEqual([]);

    restoreWrites();
    await restartApp(services);
    await pressButton('Resume');
    await armCapture(services);

    expect(screen.getByLabelText('Distance 0.6 m')).toBeOnTheScreen();
    expect((await readRound(services)).holes[1].aimOffsetsDeg).toEqual([0.5]);
  });

  it('finishes the round after a restart that followed its last putt', async () => {
    const services = await resumeAtHole(18);
    const restoreWrites = failRoundWrites(services);
    await strikePutt(services, { speedMps: 2 });

    restoreWrites();
    await restartApp(services);
    await pressButton('Resume');

    expect(screen.getByTestId('scorecard-total')).toHaveTextContent('18');
    expect((await readRound(services)).state).toBe('finished');
  });

  it('opens the summary by itself after hole 18', async () => {
    const services = await resumeAtHole(18);

    await puttToResult(services, { speedMps: 1.85 });
    await advanceTime(RESULT_DURATION_MS);
    await advanceTime(0);

    expect(listUtterances(services).pop()).toBe(
      'Missed by 20 centimetres, short. Tap-in conceded. Round complete: 19 putts.',
    );
    expect(screen.getByTestId('scorecard-total')).toHaveTextContent('19');
  });

  it('returns to Setup to move the line', async () => {
    await startPractice();

    await pressButton('Move the line');

    expect(screen.getByText('Your line is set')).toBeOnTheScreen();
  });

  it('discards a new round that is closed in Setup', async () => {
    const services = await openStartingLine();
    await pressButton('Start practice');

    await pressButton('Close');

    expect(await readRecords(services)).toMatchObject({ sessions: [], rounds: [] });
  });

  it('keeps a resumed round that is closed in Setup', async () => {
    await openStartingLine(playPutts(buildGame(), repeatStroke(1)));
    await pressButton('Resume');

    await pressButton('Close');

    expect(screen.getByText('1 of 18 holes · 1 putt')).toBeOnTheScreen();
  });

  it('abandons a round that is ended early', async () => {
    await resumeAtHole(3);

    await pressButton('End round');
    await pressTestId('confirm-end-round');

    expect(screen.getByText('Ended early: 2 of 18 holes · 2 putts')).toBeOnTheScreen();
  });

  it('offers a round that was left for later on Starting Line', async () => {
    const services = await resumeAtHole(3);
    await puttToResult(services, { speedMps: 2 });

    await pressButton('End round');
    await pressButton('Finish later');

    expect(screen.getByText('3 of 18 holes · 3 putts')).toBeOnTheScreen();
  });
});
