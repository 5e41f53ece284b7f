import fc from 'fast-check';
import chooseTip from '../../src/domain/tips';
import createI18n from '../../src/i18n/createI18n';
import { buildPutt } from '../../test/builders';

const GOLFER = { handedness: 'right', tempoRatio: '2:1', isCalibrated: false };
const RIGHT_MISS = { startAngleDeg: 2 };

/** Returns the tip of each putt of a session. */
function listTips(strokes, golfer) {
  const putts = [];
  strokes.map(buildPutt).forEach(putt => {
    putts.push({ ...putt, tip: chooseTip(putt, putts, { ...GOLFER, ...golfer }) });
  });
  return putts.map(putt => putt.tip);
}

describe('chooseTip', () => {
  it.each([
    ['push', "a right-hander's miss to the right", [RIGHT_MISS], {}],
    ['pull', "a left-hander's miss to the right", [RIGHT_MISS], { handedness: 'left' }],
    ['pushPattern', 'a third push in the session', [RIGHT_MISS, RIGHT_MISS, RIGHT_MISS], {}],
    ['pushPattern', 'a push by a known pusher', [RIGHT_MISS], { faultCodes: ['bias_right'] }],
    ['push', 'a push by a known puller', [RIGHT_MISS], { faultCodes: ['bias_left'] }],
    ['bothSides', 'a miss after one on the other side', [{ startAngleDeg: -2 }, RIGHT_MISS], {}],
    ['short', 'a slow putt on a calibrated surface', [{ speedMps: 1.5, isCalibrated: true }], {}],
    ['long', 'a fast putt on a calibrated surface', [{ speedMps: 2.5, isCalibrated: true }], {}],
    ['onLine', 'a slow putt on an uncalibrated surface', [{ speedMps: 1.5 }], {}],
    ['faster', 'an uneven speed', [{}, {}, { speedMps: 2.3 }], {}],
    [
      'onLineStreak',
      'a pace varied on purpose',
      [{}, {}, { speedMps: 2.3 }],
      { isPaceVaried: true },
    ],
    ['onLineStreak', 'a new target distance', [{}, {}, { speedMps: 3, targetDistanceM: 7 }], {}],
    ['quickBackstroke', "2:1 against the golfer's 3:1", [{}], { tempoRatio: '3:1' }],
    [
      'onLine',
      'a stroke that was not timed',
      [{ backstrokeMs: null }],
      { faultCodes: ['tempo_spread'] },
    ],
    [
      'quickBackstroke',
      'the costlier of two faults',
      [{ ...RIGHT_MISS, backstrokeMs: 350 }],
      { faultCodes: ['tempo_spread', 'bias_right'] },
    ],
  ])('chooses %s for %s', (expectedName, _, strokes, golfer) => {
    expect(listTips(strokes, golfer).pop()).toBe(`tips:${expectedName}`);
  });

  it('always has a translated tip that differs from the previous one', () => {
    const i18n = createI18n('en');
    const stroke = fc.record({
      speedMps: fc.constantFrom(1.6, 2, 2.4),
      startAngleDeg: fc.constantFrom(-2, 0, 2),
      backstrokeMs: fc.constantFrom(null, 350, 600, 900),
      isCalibrated: fc.boolean(),
    });
    const golfer = fc.record({
      faultCodes: fc.shuffledSubarray(['bias_left', 'bias_right', 'speed_spread', 'tempo_spread']),
    });

    fc.assert(
      fc.property(fc.array(stroke), golfer, (strokes, golferFields) => {
        listTips(strokes, golferFields).forEach((tip, index, tips) => {
          expect(i18n.exists(tip)).toBe(true);
          expect(tip).not.toBe(tips[index - 1]);
        });
      }),
      { seed: 1 },
    );
  });
});
