import { fireEventAsync, screen } from '@testing-library/react-native';
import { readRecords } from '../../../dev/storedRecords';
import { advanceTime, pressButton } from '../../../test/captureDriver';
import { buildGame, playPutts, repeatStroke } from '../../../test/greenBuilders';
import { openApp, pressTestId } from '../../../test/greenDriver';

jest.mock('../../../src/design-system/components/Illustration', () => () => null);
jest.useFakeTimers();

const TEN_FEET_M = 3.048;

/** Three putts on the first hole, and one on each other. */
function buildFinishedGame() {
  const game = buildGame({ speedLevel: 4, hole: { distanceM: TEN_FEET_M, slopePct: 0 } });
  return playPutts(game, [...repeatStroke(2, { speedFactor: 0.3 }), ...repeatStroke(18)]);
}

async function openSummary(game) {
  const services = await openApp(game);
  await pressTestId('tab-Progress');
  await pressTestId(`session-row-${game.session.id}`);
  return services;
}

describe('Round summary', () => {
  it('lists 18 holes with their totals', async () => {
    await openSummary(buildFinishedGame());

    expect(screen.getAllByTestId('scorecard-row')).toHaveLength(18);
    expect(screen.getByLabelText('Hole 1, 3.0 m, Flat 0.0%, 3 putts')).toBeOnTheScreen();
    expect(screen.getByLabelText('Putts holed 90 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Three-putts 1')).toBeOnTheScreen();
  });

  it('compares the round with the chosen baseline', async () => {
    await openSummary(buildFinishedGame());
    expect(screen.getByLabelText('Strokes gained +10.2')).toBeOnTheScreen();

    await pressButton('Tour');

    expect(screen.getByLabelText('Strokes gained +9.0')).toBeOnTheScreen();
  });

  it('opens the replay of a putt', async () => {
    await openSummary(buildFinishedGame());

    await fireEventAsync.press(screen.getByText('Hole 17 · 3.0 m'));
    await advanceTime(0);

    expect(screen.getByTestId('replay-screen')).toBeOnTheScreen();
  });

  it('shares an image and the totals', async () => {
    const { sharing } = await openSummary(buildFinishedGame());

    await pressButton('Share');

    expect(sharing.controls.shares).toMatchObject([
      {
        mimeType: 'image/png',
        message: expect.stringContaining('Total putts: 20\nPutts holed: 90 %\nOne-putts: 17'),
      },
    ]);
  });

  it('plays again with the same settings', async () => {
    const game = buildFinishedGame();
    const services = await openSummary(game);

    await pressButton('Play again');

    expect((await readRecords(services)).rounds).toContainEqual(
      expect.objectContaining({
        state: 'in_progress',
        mode: 'play18',
        settings: game.round.settings,
      }),
    );
  });

  it('shows the putt statistics of a practice round', async () => {
    await openSummary(playPutts(buildGame({ mode: 'practice' }), [{}, { speedMps: 1.7 }]));

    expect(screen.getByLabelText('Putts holed 50 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg. miss 63 cm')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Where you missed: Short 1, Long 0, Left 0, Right 0'),
    ).toBeOnTheScreen();
  });

  it('offers to resume a round in progress, and shows no ad', async () => {
    await openSummary(playPutts(buildGame(), repeatStroke(1)));

    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });
});
