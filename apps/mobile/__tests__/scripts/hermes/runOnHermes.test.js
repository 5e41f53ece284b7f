import fs from 'fs';
import { getHermesPath, runOnHermes } from '../../../scripts/hermes/runOnHermes';

const TIMING_PATH = require.resolve('../../../scripts/hermes/timing');

describe('getHermesPath', () => {
  it.each(['darwin', 'linux', 'win32'])('finds the binary for %s', platform => {
    expect(fs.statSync(getHermesPath(platform)).isFile()).toBe(true);
  });

  it('names an unsupported platform', () => {
    expect(() => getHermesPath('aix')).toThrow('no binary for platform "aix"');
  });
});

describe('runOnHermes', () => {
  it("returns the result of a module's function", () => {
    expect(runOnHermes(TIMING_PATH, 'estimateDurationMs', [2, 3])).toBe(2.5);
  });

  it('throws the error that the function threw', () => {
    expect(() => runOnHermes(TIMING_PATH, 'estimateDurationMs', null)).toThrow('TypeError');
  });
});
