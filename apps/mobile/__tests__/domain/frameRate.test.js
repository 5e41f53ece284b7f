import { getDisplayFps, getNominalFps, isSlowMotionRate } from '../../src/domain/frameRate';

it.each([
  [24, 30, 24, false],
  [29.97, 30, 30, false],
  [58, 60, 58, false],
  [59, 60, 60, true],
  [100, 120, 100, true],
  [237.4, 240, 240, true],
])('%d fps is in the %d mode and is shown as %d', (fps, nominalFps, displayFps, isSlowMotion) => {
  expect(getNominalFps(fps)).toBe(nominalFps);
  expect(getDisplayFps(fps)).toBe(displayFps);
  expect(isSlowMotionRate(fps)).toBe(isSlowMotion);
});
