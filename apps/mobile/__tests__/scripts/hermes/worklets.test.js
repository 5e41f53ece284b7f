import { runOnHermes } from '../../../scripts/hermes/runOnHermes';
import { serializeWorklets } from '../../../scripts/hermes/serializeWorklets';

function callOnHermes(run) {
  const modulePath = require.resolve('../../../scripts/hermes/rebuildWorklets');
  return runOnHermes(modulePath, 'callRebuiltWorklet', serializeWorklets({ run }));
}

describe('rebuilt worklets', () => {
  it('keep captured values and call other worklets', () => {
    const limits = { range: [2, Infinity] };
    function clampValue(value) {
      'worklet';

      return Math.min(Math.max(value, limits.range[0]), limits.range[1]);
    }
    function clampValues() {
      'worklet';

      return [clampValue(1), clampValue(5)];
    }

    expect(callOnHermes(clampValues)).toEqual([2, 5]);
  });

  it('expose the missing block scope of Hermes, which a direct call hides', () => {
    function captureLoopVariable() {
      'worklet';

      const getters = [];
      for (let index = 0; index < 2; index += 1) {
        getters.push(() => index);
      }
      return getters.map(getIndex => getIndex());
    }

    expect(captureLoopVariable()).toEqual([0, 1]);
    expect(callOnHermes(captureLoopVariable)).toEqual([2, 2]);
  });

  it.each([
    ["a function without the 'worklet' directive", () => 1],
    ['undefined', undefined],
    ['a Uint8Array', new Uint8Array(1)],
  ])('reject a captured value that is %s', (description, captured) => {
    function getCaptured() {
      'worklet';

      return captured;
    }

    expect(() => serializeWorklets({ getCaptured })).toThrow(
      `getCaptured.captured is ${description}`,
    );
  });
});
