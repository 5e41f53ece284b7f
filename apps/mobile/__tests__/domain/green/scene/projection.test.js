import { projectPoint, projectPolyline } from '../../../../src/domain/green/scene/projection';

const VIEWPORT = { width: 400, height: 600, horizonY: 200, focalLength: 600 };
const CAMERA = { headingRad: 0, x: 0, y: -4, heightM: 2, crossGradient: 0 };

describe('projectPoint', () => {
  it('divides offsets from the vanishing point by depth', () => {
    expect(projectPoint({ x: 1, y: 0 }, CAMERA, VIEWPORT)).toEqual({ x: 350, y: 500, scale: 150 });
    expect(projectPoint({ x: 1, y: 4 }, CAMERA, VIEWPORT)).toEqual({ x: 275, y: 350, scale: 75 });
  });

  it('swaps left and right for a camera behind the hole', () => {
    const camera = { ...CAMERA, headingRad: Math.PI };

    expect(projectPoint({ x: 1, y: 0 }, camera, VIEWPORT).x).toBeCloseTo(50, 6);
  });

  it('draws the downhill side lower', () => {
    const camera = { ...CAMERA, crossGradient: 0.1 };

    expect(projectPoint({ x: 1, y: 0 }, camera, VIEWPORT).y).toBe(515);
  });
});

describe('projectPolyline', () => {
  it('cuts a line that passes behind the camera below the viewport', () => {
    const line = [
      { x: 0, y: -10 },
      { x: 0, y: 0 },
    ];

    expect(projectPolyline(line, CAMERA, VIEWPORT).map(point => point.y)).toEqual([800, 500]);
  });

  it('drops a line that is entirely behind the camera', () => {
    const line = [
      { x: 0, y: -10 },
      { x: 1, y: -5 },
    ];

    expect(projectPolyline(line, CAMERA, VIEWPORT)).toEqual([]);
  });
});
