import fc from 'fast-check';
import {
  createTypicalRoll,
  fitRoll,
  getRollDistancesM,
} from '../../../src/analysis/flight/rollModel';

const TIMES_MS = Array.from({ length: 10 }, (_, index) => 20 + 33 * index);

describe('roll model', () => {
  it('slows to 5/7 of the launch speed by the end of the skid', () => {
    const [startM, endM] = getRollDistancesM(
      { impactMs: 0, launchSpeedMps: 2.1, skidMps2: 3 },
      [200, 201],
    );
    expect(1000 * (endM - startM)).toBeCloseTo(1.5, 2);
  });

  it('recovers any roll from its samples', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const rolls = fc.record({
      impactMs: between(0, 15),
      launchSpeedMps: between(1.5, 5),
      skidMps2: between(2.2, 4),
    });
    fc.assert(
      fc.property(rolls, roll => {
        const samples = getRollDistancesM(roll, TIMES_MS).map((distanceM, index) => ({
          timestampMs: TIMES_MS[index],
          distanceM,
          weight: 1e8,
        }));
        const start = createTypicalRoll(5, TIMES_MS[9], samples[9].distanceM);
        expect(fitRoll(samples, start)).toMatchObject({
          impactMs: expect.closeTo(roll.impactMs, 0),
          launchSpeedMps: expect.closeTo(roll.launchSpeedMps, 1),
        });
      }),
      { seed: 1 },
    );
  });

  it('fits no roll to a ball that moves backward', () => {
    const samples = TIMES_MS.map(timestampMs => ({
      timestampMs,
      distanceM: -timestampMs / 1000,
      weight: 1e8,
    }));
    expect(fitRoll(samples, createTypicalRoll(0, 300, 0.3))).toBeNull();
  });
});
