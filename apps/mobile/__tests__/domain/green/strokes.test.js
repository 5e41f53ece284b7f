import {
  createCustomAim,
  getMissDirection,
  describeSlope,
  playStroke,
} from '../../../src/domain/green/strokes';
import { buildLie } from '../../../test/greenBuilders';

describe('describeSlope', () => {
  it.each([
    [{ x: 0, y: -2 }, 'right'],
    [{ x: 0, y: 2 }, 'left'],
    [{ x: 2, y: 0.5 }, 'uphill'],
    [{ x: -2, y: 0.5 }, 'downhill'],
  ])('sees a green that falls towards +x from %j as %s', (position, fall) => {
    expect(describeSlope(buildLie({ position, slopePct: 2, slopeSide: 'right' }))).toEqual({
      slopePct: 2,
      fall,
    });
  });

  it('has no side on a flat green', () => {
    expect(describeSlope(buildLie()).fall).toBe('flat');
  });
});

describe('getMissDirection', () => {
  it.each([
    [1.5, 0, 'short'],
    [3, 0, 'long'],
    [1.9, -8, 'left'],
    [1.9, 8, 'right'],
  ])(
    'calls a putt from behind the hole at %d m/s and %d° %s',
    (speedMps, startAngleDeg, expected) => {
      const stroke = playStroke(buildLie({ position: { x: 0, y: 3 } }), 0, {
        speedMps,
        startAngleDeg,
      });

      expect(getMissDirection(stroke)).toBe(expected);
    },
  );
});

describe('createCustomAim', () => {
  it('limits the aim to 60° on either side', () => {
    expect(createCustomAim(buildLie(), 200).offsetDeg).toBe(60);
    expect(createCustomAim(buildLie(), -200).offsetDeg).toBe(-60);
  });
});
