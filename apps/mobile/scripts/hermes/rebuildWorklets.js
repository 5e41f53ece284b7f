/** Rebuilds worklets from strings in the global scope, as react-native-worklets-core does. */

/** Evaluates an expression with no access to any module's scope. Hermes does not optimise it. */
export function evaluateSource(source) {
  // eslint-disable-next-line no-eval -- the worklet runtime evaluates strings
  return globalThis.eval(`(${source}\n)`);
}

/**
 * As on a phone, every capture of a worklet gets its own copy, which compiles on its first call.
 *
 * @param {import('./serializeWorklets').SerializedWorklets} serialized
 * @returns {Record<string, Function>}
 */
export function rebuildWorklets({ worklets, exportsSource }) {
  const compileFactory = source => evaluateSource(`copyWorklet => (${source})`);
  const closureFactories = worklets.map(worklet => compileFactory(worklet.closureSource));

  function copyWorklet(index) {
    const closure = closureFactories[index](copyWorklet);
    let compiled = null;
    return (...args) => {
      compiled ??= evaluateSource(worklets[index].code);
      return compiled.apply({ __closure: closure }, args);
    };
  }

  return compileFactory(exportsSource)(copyWorklet);
}

/** Rebuilds the worklet `run` and returns the result of calling it without arguments. */
export function callRebuiltWorklet(serialized) {
  return rebuildWorklets(serialized).run();
}
