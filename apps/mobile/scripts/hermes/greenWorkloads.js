/** Work of the virtual green that the benchmark and the tests run on Hermes. */

import { createViewport, frameFinish, framePath } from '../../src/domain/green/scene/framing';
import {
  createLie,
  getStartPosition,
  planIdealPutt,
  rollFromLie,
} from '../../src/domain/green/strokes';
import { rebuildWorklets } from './rebuildWorklets';
import { measureCallMs, measureScanMs } from './timing';

const VIEWPORT = createViewport({ width: 390, height: 678, topInset: 140, bottomInset: 28 });

// The longest hole on the fastest and steepest green takes the most time steps.
const LIE = createLie(
  { settings: { stimpFt: 11, firmness: 'firm' } },
  { slopePct: 4, slopeSide: 'right' },
  getStartPosition(15),
  1,
);

/** Rebuilds the worklet `drawRollOut`, and calls it with each list of arguments. */
export function drawFrames({ worklets, argumentLists }) {
  const { drawRollOut } = rebuildWorklets(worklets);
  return argumentLists.map(values => drawRollOut(...values));
}

export function measureDurationsMs({ worklets }) {
  const { drawRollOut } = rebuildWorklets(worklets);
  const idealPutt = planIdealPutt(LIE);
  const missHole = () => rollFromLie(LIE, idealPutt.aimOffsetDeg + 2, idealPutt.speedMps);
  const rollOut = missHole();
  const shot = {
    gradient: LIE.surface.gradient,
    rollOut,
    guides: {
      aim: null,
      idealPath: idealPutt.rollOut.path,
      earlierRollOuts: Array(5).fill(rollOut),
    },
    startCamera: framePath(LIE, idealPutt.rollOut.path, VIEWPORT),
    endCamera: frameFinish(LIE, rollOut, VIEWPORT),
  };
  return {
    scanMs: measureScanMs(),
    rollOutMs: measureCallMs(missHole),
    idealPuttMs: measureCallMs(() => planIdealPutt(LIE)),
    frameMs: measureCallMs(() => drawRollOut(shot, 0.6 * rollOut.durationS, VIEWPORT)),
  };
}
