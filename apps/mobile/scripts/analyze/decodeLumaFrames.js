/** Decodes a video to luma frames with ffmpeg. */

import { spawn } from 'child_process';

/** Calls `onFrame(pixels)` for each frame; the next frame overwrites `pixels`, as on a phone. */
export function decodeLumaFrames(videoPath, pixelCount, onFrame) {
  const pixels = new Uint8Array(pixelCount);
  let filledCount = 0;

  function consumeChunk(chunk) {
    for (let start = 0; start < chunk.length;) {
      const copiedCount = chunk.copy(pixels, filledCount, start);
      start += copiedCount;
      filledCount = (filledCount + copiedCount) % pixelCount;
      if (filledCount === 0) {
        onFrame(pixels);
      }
    }
  }

  return new Promise((resolve, reject) => {
    const output = ['-vsync', '0', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'];
    const ffmpeg = spawn('ffmpeg', ['-v', 'error', '-i', videoPath, ...output], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    ffmpeg.stdout.on('data', chunk => {
      try {
        consumeChunk(chunk);
      } catch (error) {
        ffmpeg.kill();
        reject(error);
      }
    });
    ffmpeg.on('error', error => reject(new Error(`cannot run ffmpeg: ${error.message}`)));
    ffmpeg.on('close', exitCode => {
      if (exitCode === 0) {
        resolve();
      } else {
        reject(new Error(`ffmpeg exited with code ${exitCode} for ${videoPath}`));
      }
    });
  });
}
