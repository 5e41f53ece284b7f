/** Rebuilds worklets from strings in the global scope, as react-native-worklets-core does. */

/** Evaluates an expression with no access to any module's scope. Hermes does not optimise it. */
export function evaluateSource(source) {
  // eslint-disable-next-line no-eval -- the worklet runtime evaluates strings
  return globalThis.eval(`(${source}\n)`);
}

/**
 * @param {import('./serializeWorklets').SerializedWorklets} serialized
 * @returns {Record<string, Function>}
 */
export function rebuildWorklets(serialized) {
  const worklets = [];
  const evaluateValue = source => evaluateSource(`worklets => (${source})`)(worklets);
  serialized.worklets.forEach(({ code, closureSource }) => {
    worklets.push(evaluateSource(code).bind({ __closure: evaluateValue(closureSource) }));
  });
  return evaluateValue(serialized.exportsSource);
}

/** Rebuilds the worklet `run` and returns the result of calling it without arguments. */
export function callRebuiltWorklet(serialized) {
  return rebuildWorklets(serialized).run();
}
