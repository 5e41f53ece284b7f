import { act, screen } from '@testing-library/react-native';
import { readRecords } from '../../../dev/storedRecords';
import { pressButton } from '../../../test/captureDriver';
import { buildGame, playPutts, repeatStroke } from '../../../test/greenBuilders';
import { openStartingLine, pressTestId, restartApp } from '../../../test/greenDriver';

jest.mock('../../../src/design-system/components/Illustration', () => () => null);
jest.useFakeTimers();

describe('Starting Line', () => {
  it('disappears with its tab when the region becomes ineligible', async () => {
    const { locale } = await openStartingLine();
    expect(screen.getByText('Beta')).toBeOnTheScreen();

    await act(async () => locale.controls.updateLocale({ region: 'US' }));

    expect(screen.queryByTestId('tab-Green')).toBeNull();
    expect(screen.queryByText('Starting Line')).toBeNull();
  });

  it('starts a round with the settings that were chosen before a restart', async () => {
    const services = await openStartingLine();
    await pressButton('Stimp 11, Tour');
    await pressButton('Severe');
    await pressButton('Firm');
    await pressTestId('green-mode-play18');
    await restartApp(services);

    await pressButton('Play 18 holes');

    expect((await readRecords(services)).rounds).toMatchObject([
      {
        mode: 'play18',
        settings: { speedLevel: 5, stimpFt: 11, slope: 'severe', firmness: 'firm' },
      },
    ]);
  });

  it('asks before a new round abandons the one in progress', async () => {
    const services = await openStartingLine(playPutts(buildGame(), repeatStroke(2)));
    const listStates = async () =>
      (await readRecords(services)).rounds.map(round => round.state).sort();

    await pressButton('Start practice');
    expect(await listStates()).toEqual(['in_progress']);
    await pressButton('End and start');

    expect(await listStates()).toEqual(['abandoned', 'in_progress']);
  });

  it('says so when the round cannot be stored', async () => {
    const { keyValueStorage } = await openStartingLine();
    keyValueStorage.controls.setWritesFailing(true);

    await pressButton('Start practice');

    expect(screen.getByText(/^Couldn't start/)).toBeOnTheScreen();
  });
});
