import { addCalibration, deriveCalibration, resolveStimp } from '../../src/domain/calibration';
import { computeDistanceM } from '../../src/domain/puttMetrics';

const AT_240_FPS = { captureFps: 240, stimpFt: 6 };
const HOME_MAT = { name: 'Home mat', calibrations: [AT_240_FPS] };

describe('deriveCalibration', () => {
  const putt = { speedMps: 2, captureFps: 238.6 };

  it('finds the stimp at which the estimate equals the rolled distance', () => {
    const { stimpFt, captureFps } = deriveCalibration(putt, 2.1);

    expect(computeDistanceM(2, stimpFt)).toBeCloseTo(2.1);
    expect(captureFps).toBe(240);
  });

  it.each([0, 0.7, 7.3])('refuses %d m, which no surface gives', rolledDistanceM => {
    expect(deriveCalibration(putt, rolledDistanceM)).toBeNull();
  });
});

describe('resolveStimp', () => {
  it.each([
    ['the calibration at its frame rate', 'Home mat', 231, { stimpFt: 6, isCalibrated: true }],
    [
      'the manual stimp at another frame rate',
      'Home mat',
      120,
      { stimpFt: 9, isCalibrated: false },
    ],
    ['the manual stimp with no surface selected', null, 240, { stimpFt: 9, isCalibrated: false }],
  ])('uses %s', (_, surfaceName, captureFps, expected) => {
    expect(resolveStimp({ surfaces: [HOME_MAT], surfaceName, stimpFt: 9 }, captureFps)).toEqual(
      expected,
    );
  });
});

describe('addCalibration', () => {
  it('drops the half of an emoji that the length limit left in a name', () => {
    const { surfaceName } = addCalibration([], 'Mat \ud83c', { captureFps: 240, stimpFt: 6 });

    expect(surfaceName).toBe('Mat');
  });

  it('replaces the calibration of a surface whose name differs in case and spacing', () => {
    const calibration = { captureFps: 240, stimpFt: 7 };

    expect(addCalibration([HOME_MAT], ' home  MAT ', calibration)).toEqual({
      surfaces: [{ name: 'Home mat', calibrations: [calibration] }],
      surfaceName: 'Home mat',
    });
  });

  it('keeps the calibrations of other frame rates', () => {
    const calibration = { captureFps: 60, stimpFt: 8 };

    const { surfaces } = addCalibration([HOME_MAT], 'Home mat', calibration);

    expect(surfaces[0].calibrations).toEqual([calibration, AT_240_FPS]);
  });

  it('keeps other surfaces', () => {
    const { surfaces } = addCalibration([HOME_MAT], 'Club green', AT_240_FPS);

    expect(surfaces.map(surface => surface.name)).toEqual(['Club green', 'Home mat']);
  });
});
