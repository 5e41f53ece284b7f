/** Runs app code on the Hermes VM of the hermes-engine-cli package. */

import { execFileSync } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import { bundleModule } from './bundleModule';

const BINARY_BY_PLATFORM = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

export function getHermesPath(platform) {
  if (!(platform in BINARY_BY_PLATFORM)) {
    throw new Error(`hermes-engine-cli has no binary for platform "${platform}"`);
  }
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  return path.join(packageDirectory, BINARY_BY_PLATFORM[platform]);
}

/**
 * Calls the function `exportName` of the module at `modulePath` on Hermes, optimised like a
 * release bundle. `input` and the return value cross as JSON.
 *
 * @throws {Error} With Hermes's stack trace, when the function throws.
 */
export function runOnHermes(modulePath, exportName, input = null) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'holeward-hermes-'));
  const scriptPath = path.join(directory, 'script.js');
  try {
    const inputSource = `JSON.parse(${JSON.stringify(JSON.stringify(input))})`;
    const callSource = `${bundleModule(modulePath)}.${exportName}(${inputSource})`;
    fs.writeFileSync(scriptPath, `print(JSON.stringify(${callSource}));`);
    const output = execFileSync(getHermesPath(process.platform), ['-O', '-w', scriptPath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
    return JSON.parse(output);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
