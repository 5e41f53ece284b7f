import {
  parseTargetDistance,
  snapTargetDistance,
  stepTargetDistance,
} from '../../src/domain/targetDistance';

describe('stepTargetDistance', () => {
  it.each([
    [3, 1, 'metric', 3.5],
    [3.2, -1, 'metric', 3],
    [0.5, -1, 'metric', 0.5],
    [3, 1, 'imperial', 3.048],
    [3.048, -1, 'imperial', 2.7432],
    [19.9, 1, 'imperial', 20],
  ])('steps %d m by %d in %s units to %d m', (distanceM, direction, units, expectedM) => {
    expect(stepTargetDistance(distanceM, direction, units)).toBeCloseTo(expectedM, 6);
  });
});

describe('snapTargetDistance', () => {
  it.each([
    ['metric', 4.5],
    ['imperial', 4.2672],
  ])('rounds to a %s step', (units, expectedM) => {
    expect(snapTargetDistance(4.31, units)).toBeCloseTo(expectedM, 6);
  });
});

describe('parseTargetDistance', () => {
  it.each([
    [' 2,5 ', 'metric', 2.5],
    ['10', 'imperial', 3.048],
    ['1.6', 'imperial', 0.5],
  ])('reads "%s" in %s units as %d m', (text, units, expectedM) => {
    expect(parseTargetDistance(text, units)).toBeCloseTo(expectedM, 6);
  });

  it.each(['', 'far', '-3', '0.4', '20.1'])('refuses "%s"', text => {
    expect(parseTargetDistance(text, 'metric')).toBeNull();
  });
});
