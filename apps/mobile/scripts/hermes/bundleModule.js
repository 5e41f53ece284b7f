/** Packs a module and its imports into one expression, because the Hermes VM has no `require`. */

import { createRequire } from 'module';
import path from 'path';
import { transformFileSync } from '@babel/core';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const REQUIRE_PATTERN = /\brequire\(["']([^"']+)["']\)/g;

/** Returns the source of an expression that evaluates to the exports of `entryPath`. */
export function bundleModule(entryPath) {
  const modulePaths = [entryPath];
  const factories = [];
  // `modulePaths` grows as imports are found.
  while (factories.length < modulePaths.length) {
    const modulePath = modulePaths[factories.length];
    const { code } = transformFileSync(modulePath, { cwd: APP_DIRECTORY, envName: 'production' });
    const linkedCode = code.replace(REQUIRE_PATTERN, (_, specifier) => {
      const importPath = createRequire(modulePath).resolve(specifier);
      if (!modulePaths.includes(importPath)) {
        modulePaths.push(importPath);
      }
      return `require(${modulePaths.indexOf(importPath)})`;
    });
    factories.push(`function (module, exports, require, global) {\n${linkedCode}\n}`);
  }
  return `(function (factories) {
    var modules = [];
    function require(index) {
      if (!modules[index]) {
        modules[index] = { exports: {} };
        factories[index](modules[index], modules[index].exports, require, globalThis);
      }
      return modules[index].exports;
    }
    return require(0);
  })([${factories.join(',\n')}])`;
}
