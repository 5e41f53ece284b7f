/** A mock of react-native-worklets-core, with a runtime that evaluates worklets as it does. */

import vm from 'vm';

const hostFunctions = new WeakSet();

export const Worklets = {
  createSharedValue: value => ({ value }),
  createRunOnJS(callback) {
    const hostFunction = (...args) => Promise.resolve().then(() => callback(...args));
    hostFunctions.add(hostFunction);
    return hostFunction;
  },
};

/**
 * Returns a function that rebuilds a worklet in a new global scope, from the code string and the
 * closure that Babel emitted. Calling a captured function that is no worklet throws.
 */
export function createWorkletRuntime() {
  const context = vm.createContext({ global: {} });
  const rebuiltWorklets = new Map();

  return function transferValue(value) {
    if (typeof value !== 'function' || hostFunctions.has(value)) {
      return value;
    }
    const { __initData: initData, __closure: closure } = value;
    if (!initData) {
      return () => {
        throw new Error(`Regular javascript function '${value.name}' cannot be shared.`);
      };
    }
    if (!rebuiltWorklets.has(value)) {
      const entries = Object.entries(closure).map(([name, item]) => [name, transferValue(item)]);
      const worklet = vm.runInContext(`(${initData.code})`, context);
      rebuiltWorklets.set(value, worklet.bind({ __closure: Object.fromEntries(entries) }));
    }
    return rebuiltWorklets.get(value);
  };
}
