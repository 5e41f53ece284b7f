import createTempoWav from '../../src/domain/tempoWav';
import findTickOnsets from '../../test/findTickOnsets';

describe('createTempoWav', () => {
  it('writes the header of an 8-bit mono file of four minutes at 75 bpm', () => {
    const { header } = createTempoWav({ bpm: 75, ratio: '2:1' });

    // Written by Python's wave module for 4,320,000 frames at 18,000 Hz.
    expect(Buffer.from(header).toString('hex')).toBe(
      '5249464624eb410057415645666d742010000000010001005046000050460000010008006461746100eb4100',
    );
  });

  it.each([61, 77, 97])('starts the last cycle on time at %d bpm', bpm => {
    const onsetsMs = findTickOnsets(createTempoWav({ bpm, ratio: '3:1' }));

    expect(onsetsMs).toHaveLength(60 * 6);
    expect(onsetsMs[59 * 6]).toBeCloseTo((59 * 5 * 60_000) / bpm, 0);
  });
});
