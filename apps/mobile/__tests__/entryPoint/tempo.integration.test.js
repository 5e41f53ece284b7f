import { launchAsGuest, mockPhone, pressTestId } from '../../test/native/phoneDriver';
import { advanceTime, pressButton } from '../../test/captureDriver';
import findTickOnsets from '../../test/findTickOnsets';

jest.useFakeTimers();

const HEADER_BYTES = 44;
const DECODED_BYTES = 90_000;

async function startTempo() {
  const phone = await mockPhone();
  await launchAsGuest();
  await pressTestId('tab-Tempo');
  await pressButton('Start tempo');
  const [sound] = phone.sounds;
  return { ...phone, sound };
}

describe('the tempo trainer', () => {
  it('writes a file whose ticks continue evenly into the second cycle', async () => {
    const { bytes } = (await startTempo()).sound;

    const onsetsMs = findTickOnsets({
      header: bytes.subarray(0, HEADER_BYTES),
      samples: bytes.subarray(HEADER_BYTES, DECODED_BYTES),
      repeatCount: 1,
    });
    expect(onsetsMs.map(Math.round)).toEqual([0, 533, 800, 1600, 2400, 3200, 4000, 4533, 4800]);
  });

  it('loops in the category that ignores the ring switch', async () => {
    const { loopCount, category } = (await startTempo()).sound;

    expect({ loopCount, category }).toEqual({ loopCount: -1, category: 'Playback' });
  });

  it('marks start, top and impact with haptics', async () => {
    const { hapticTypes } = await startTempo();

    await advanceTime(810);

    expect(hapticTypes).toEqual(['impactLight', 'impactMedium', 'impactHeavy']);
  });

  it('releases the sound and its file when it stops', async () => {
    const { files, sounds } = await startTempo();

    await pressButton(/^Stop/);

    expect([sounds.size, files.size]).toEqual([0, 0]);
  });
});
