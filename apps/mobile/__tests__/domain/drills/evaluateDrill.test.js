import fc from 'fast-check';
import evaluateDrill, { DRILL_TYPES } from '../../../src/domain/drills/evaluateDrill';
import { buildPutt } from '../../../test/builders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const puttArbitrary = fc
  .record({
    speedMps: fc.integer({ min: 120, max: 200 }).map(speedCmps => speedCmps / 100),
    startAngleDeg: fc.integer({ min: -4, max: 4 }),
    isCalibrated: fc.boolean(),
  })
  .map(buildPutt);
const puttsArbitrary = fc.array(puttArbitrary, { minLength: 1, maxLength: 16, size: 'max' });

describe.each(DRILL_TYPES)('evaluateDrill for %s', drillType => {
  it('starts unfinished with a score of 0', () => {
    expect(evaluateDrill(drillType, [])).toMatchObject({
      attempts: [],
      score: 0,
      isFinished: false,
    });
  });

  it('ignores failed putts', () => {
    const property = fc.property(puttsArbitrary, putts => {
      const puttsWithFailures = putts.flatMap(putt => [buildPutt({ status: 'failed' }), putt]);

      expect(evaluateDrill(drillType, puttsWithFailures)).toEqual(evaluateDrill(drillType, putts));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('adds 0 or 1 to the score with each putt', () => {
    const property = fc.property(puttsArbitrary, putts => {
      const previousScore = evaluateDrill(drillType, putts.slice(0, -1)).score;

      expect([0, 1]).toContain(evaluateDrill(drillType, putts).score - previousScore);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ignores a putt after the finish', () => {
    const property = fc.property(puttsArbitrary, puttArbitrary, (putts, extraPutt) => {
      const progress = evaluateDrill(drillType, putts);
      fc.pre(progress.isFinished);

      expect(evaluateDrill(drillType, [...putts, extraPutt])).toEqual(progress);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
