/** Reads and validates a clip's setup file, and analyses the video beside it. */

import fs from 'fs';
import path from 'path';
import { z } from 'zod';
import { createClipAnalyzer } from './clipAnalyzer';
import { decodeLumaFrames } from './decodeLumaFrames';

const pointSchema = z.tuple([z.number(), z.number()]);
const setupSchema = z.object({
  video: z.string(),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  timestampsMs: z.array(z.number()).min(2),
  fieldOfViewDeg: z.number().positive().lt(180),
  gravity: z.tuple([z.number(), z.number(), z.number()]),
  ballTap: pointSchema,
  targetTap: pointSchema,
  targetDistanceM: z.number().positive(),
  stimpFt: z.number().positive(),
});

function readSetup(setupPath) {
  const { data, error } = setupSchema.safeParse(JSON.parse(fs.readFileSync(setupPath, 'utf8')));
  if (error) {
    throw new Error(
      error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; '),
    );
  }
  return data;
}

/** @throws {Error} Naming `setupPath` and the cause. */
export async function analyzeSetupFile(setupPath) {
  try {
    const setup = readSetup(setupPath);
    const analyzer = createClipAnalyzer(setup);
    const videoPath = path.resolve(path.dirname(setupPath), setup.video);
    await decodeLumaFrames(videoPath, setup.width * setup.height, analyzer.addFrame);
    return analyzer.finishClip();
  } catch (error) {
    throw new Error(`${setupPath}: ${error.message}`, { cause: error });
  }
}
