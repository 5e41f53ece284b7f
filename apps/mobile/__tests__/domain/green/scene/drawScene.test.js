import { runOnHermes } from '../../../../scripts/hermes/runOnHermes';
import { serializeWorklets } from '../../../../scripts/hermes/serializeWorklets';
import { drawRollOut, getPlaybackDurationS } from '../../../../src/domain/green/scene/drawScene';
import { createViewport, frameFinish, framePath } from '../../../../src/domain/green/scene/framing';
import { planIdealPutt, rollFromLie } from '../../../../src/domain/green/strokes';
import { assertProperty, generateNumber, lieArbitrary } from '../../../../test/greenArbitraries';
import { buildLie } from '../../../../test/greenBuilders';

const VIEWPORT = createViewport({ width: 390, height: 678, topInset: 140, bottomInset: 28 });

// Android's path parser throws on anything else, such as NaN or a missing first "M".
const PATH_DATA_PATTERN = /^(M[-\d. MLHVAZ]+)?$/;

function createShot(lie, offsetDeg, speedMps) {
  const rollOut = rollFromLie(lie, offsetDeg, speedMps);
  const idealPath = planIdealPutt(lie).rollOut.path;
  const aim = { start: lie.position, headingRad: lie.headingRad, lengthM: 1 };
  return {
    gradient: lie.surface.gradient,
    rollOut,
    guides: { aim, idealPath, earlierRollOuts: [rollOut] },
    startCamera: framePath(lie, idealPath, VIEWPORT),
    endCamera: frameFinish(lie, rollOut, VIEWPORT),
  };
}

const drawLastFrame = shot => drawRollOut(shot, getPlaybackDurationS(shot.rollOut), VIEWPORT);

describe('drawRollOut', () => {
  it('gives valid path data for every layer at any moment', () => {
    assertProperty(
      lieArbitrary,
      generateNumber(-90, 90),
      generateNumber(0, 6),
      generateNumber(0, 12),
      (lie, offsetDeg, speedMps, elapsedS) => {
        const frame = drawRollOut(createShot(lie, offsetDeg, speedMps), elapsedS, VIEWPORT);

        expect(Object.values(frame).filter(pathData => !PATH_DATA_PATTERN.test(pathData))).toEqual(
          [],
        );
      },
    );
  });

  it('ends with a holed ball out of sight', () => {
    const frame = drawLastFrame(createShot(buildLie(), 0, 2));

    expect(frame.ballShade).toBeUndefined();
    expect(frame.ripples).toMatch(/^M/);
  });

  it('ends with a missed ball on the surface', () => {
    const frame = drawLastFrame(createShot(buildLie(), 0, 1.7));

    expect(frame.ballShade).toMatch(/^M/);
    expect(frame.ripples).toBe('');
  });

  it('draws slope arrows only on a slope', () => {
    expect(drawLastFrame(createShot(buildLie(), 0, 2)).arrows).toBe('');
    expect(drawLastFrame(createShot(buildLie({ slopePct: 1 }), 0, 2)).arrows).toMatch(/^M/);
  });

  it('draws the same frames when it is rebuilt as a worklet on Hermes', () => {
    const lie = buildLie({ slopePct: 2.5 });
    const { aimOffsetDeg, speedMps } = planIdealPutt(lie);
    const shot = createShot(lie, aimOffsetDeg, speedMps);
    const argumentLists = [0, 1, shot.rollOut.durationS + 0.2].map(elapsedS => [
      shot,
      elapsedS,
      VIEWPORT,
    ]);

    const frames = runOnHermes(
      require.resolve('../../../../scripts/hermes/greenWorkloads'),
      'drawFrames',
      {
        worklets: serializeWorklets({ drawRollOut }),
        argumentLists,
      },
    );

    expect(frames).toEqual(argumentLists.map(values => drawRollOut(...values)));
  });
});
