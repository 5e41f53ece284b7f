/**
 * Reduces worklets to what react-native-worklets-core copies to its runtime: the code string that
 * Babel generated, and the captured values.
 *
 * @typedef {object} SerializedWorklets In each source, `copyWorklet(i)` stands for `worklets[i]`.
 * @property {{code: string, closureSource: string}[]} worklets
 * @property {string} exportsSource
 */

/* eslint-disable no-underscore-dangle -- the Babel plugin names these fields */

/**
 * @param {Record<string, Function>} workletsByName
 * @returns {SerializedWorklets}
 * @throws {TypeError} When a captured value would not survive the copy.
 */
export function serializeWorklets(workletsByName) {
  const indexByFunction = new Map();
  const worklets = [];

  function serializeValue(value, path) {
    if (typeof value === 'function' && value.__initData) {
      if (!indexByFunction.has(value)) {
        const closureSource = serializeValue(value.__closure, path);
        indexByFunction.set(value, worklets.length);
        worklets.push({ code: value.__initData.code, closureSource });
      }
      return `copyWorklet(${indexByFunction.get(value)})`;
    }
    if (typeof value === 'function') {
      throw new TypeError(`${path} is a function without the 'worklet' directive`);
    }
    if (value === undefined) {
      throw new TypeError(`${path} is undefined; declare it above the worklet that captures it`);
    }
    if (typeof value !== 'object' || value === null) {
      return typeof value === 'string' ? JSON.stringify(value) : String(value);
    }
    if (Array.isArray(value)) {
      return `[${value.map((item, index) => serializeValue(item, `${path}[${index}]`))}]`;
    }
    if (value.constructor.name !== 'Object') {
      throw new TypeError(`${path} is a ${value.constructor.name}; create it inside the worklet`);
    }
    const properties = Object.entries(value).map(
      ([key, item]) => `${JSON.stringify(key)}: ${serializeValue(item, `${path}.${key}`)}`,
    );
    return `{${properties}}`;
  }

  return { exportsSource: serializeValue(workletsByName, 'worklets'), worklets };
}
