import { act, fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../dev/storedRecords';
import TempoTrainerScreen from '../../../src/screens/tempo/TempoTrainerScreen';
import { buildPutt, buildSession } from '../../../test/builders';
import changeAppState from '../../../test/changeAppState';
import { renderWithProviders } from '../../../test/renderHelpers';

jest.useFakeTimers();

const pressLabel = label => fireEventAsync.press(screen.getByLabelText(label));
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderScreen(services = createFakeServices()) {
  await renderWithProviders(<TempoTrainerScreen />, { services });
  return services;
}

describe('TempoTrainerScreen', () => {
  it('gives start, top and impact distinct haptics, and soft ticks none', async () => {
    const { haptics } = await renderScreen();

    await pressLabel('Start tempo');
    await advanceTime(3900);

    expect(haptics.controls.impacts.map(impact => impact.strength)).toEqual([
      'light',
      'medium',
      'heavy',
    ]);
  });

  it('gives no haptics when they are switched off', async () => {
    const { haptics } = await renderScreen();

    await pressLabel('Haptics');
    await pressLabel('Start tempo');
    await advanceTime(1000);

    expect(haptics.controls.impacts).toEqual([]);
  });

  it('mutes the ticks while they play', async () => {
    const { audio } = await renderScreen();
    await pressLabel('Start tempo');

    await pressLabel('Sound');

    expect(audio.controls.getPlayback().volume).toBe(0);
  });

  it('stays stopped after the app was in the background', async () => {
    const { audio } = await renderScreen();
    await pressLabel('Start tempo');

    await changeAppState('background');
    await changeAppState('active');

    expect(audio.controls.getPlayback()).toBeNull();
  });

  it('reports audio that fails to load', async () => {
    const { audio } = await renderScreen();
    audio.controls.setFailing(true);

    await pressLabel('Start tempo');

    expect(screen.getByText(/Couldn't play the ticks/)).toBeOnTheScreen();
  });

  it("adopts the preset nearest to the golfer's measured tempo", async () => {
    const services = createFakeServices();
    const session = buildSession();
    const putt = buildPutt({ sessionId: session.id, backstrokeMs: 700, forwardMs: 250 });
    await seedRecords(services, { sessions: [session], putts: [putt] });
    await renderScreen(services);

    await pressLabel('Use 63 bpm · 3:1');

    expect(screen.getByTestId('tempo-bpm')).toHaveTextContent('63 bpm');
    expect(screen.getByLabelText('3:1')).toBeChecked();
  });
});
