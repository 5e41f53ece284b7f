/**
 * Commands that the putt tracker accepts and events that it emits. Both are plain JSON, because
 * they cross between the app's runtime and the frame worklet. Positions are in buffer pixels, and
 * times are on the clock of the frames' timestamps.
 *
 * @typedef {[number, number]} Point
 * @typedef {{x: number, y: number, width: number, height: number}} Box
 * @typedef {{x: number, y: number, radiusPx: number, rangeM: number}} Ball
 *
 * @typedef {object} Frame The luma of pixel (x, y) is `pixels[lumaOffset + y * rowStride + x]`.
 * @property {Uint8Array} pixels Overwritten by the next frame.
 * @property {number} lumaOffset
 * @property {number} rowStride
 * @property {number} width
 * @property {number} height
 * @property {number} timestampMs
 */

/**
 * - `setCamera`: `fieldOfViewDeg` spans the buffer's longer side. `gravity` points to the ground
 *   in the buffer's axes (x right, y down, z forward). `isMirrored` swaps left and right.
 * - `setGuideBox`: where the next ball is searched; by default, around the first ball.
 * - `lockBall`: finds the ball at `point`; answered by `ballLocked` or `ballNotFound`.
 * - `setTarget`: `point` is on the ground, on the first ball's line. Later balls aim at the point
 *   `targetDistanceM` along that line (`target`) or parallel to it (`parallel`).
 * - `arm`: measures putts until `disarm`. The first stroke with no ball after it is a failed putt,
 *   unless `isAutomatic`.
 * - `disarm`: pauses and keeps the line. `reset`: forgets the ball and the line.
 *
 * @typedef {{type: 'setCamera', fieldOfViewDeg: number, gravity: number[], isMirrored: boolean}
 *   | {type: 'setGuideBox', box: Box}
 *   | {type: 'lockBall', point: Point}
 *   | {type: 'setTarget', point: Point, targetDistanceM: number, aimMode: 'target' | 'parallel'}
 *   | {type: 'setTargetDistance', targetDistanceM: number}
 *   | {type: 'arm', isAutomatic?: boolean}
 *   | {type: 'disarm' | 'reset'}} TrackerCommand
 */

/**
 * @typedef {object} Measurement
 * @property {number} impactMs
 * @property {number} speedMps
 * @property {number} startAngleDeg Left is negative.
 * @property {number | null} backstrokeMs
 * @property {number | null} forwardMs
 * @property {number} captureFps
 * @property {{x: number, y: number, radiusPx: number, timestampMs: number}[]} ballPath
 * @property {[Point, Point]} targetLine
 *
 * @typedef {'noBall' | 'shortTravel' | 'trackLost' | 'implausibleTrack'} FailureReason
 */

/**
 * - `status`: about four times a second. `assessFraming` interprets `framing`.
 * - `ballLocked`: also when a ball comes to rest in the guide box while the tracker is disarmed.
 * - `ballLost`: the ball was lifted or raked away, and the tracker searches again.
 * - `armed`: a ball rests, and its putt will be measured.
 * - `impact`: the ball left. `trackEnded`: the last frame needed was seen. They are followed by
 *   `puttMeasured`, `puttFailed` or, when it was not a putt, `ballLost` or `armed`.
 * - `phoneMoved`: a lasting shift; the tracker is disarmed until the line is confirmed.
 *
 * @typedef {{type: 'status', fps: number, timestampMs: number, isPutterStill: boolean,
 *     framing: import('./framing/measureFraming').Framing}
 *   | {type: 'ballLocked', ball: Ball}
 *   | {type: 'armed', ball: Ball, targetPoint: Point}
 *   | {type: 'impact', impactMs: number}
 *   | {type: 'puttMeasured', measurement: Measurement}
 *   | {type: 'puttFailed', reason: FailureReason, impactMs: number, captureFps: number}
 *   | {type: 'ballNotFound' | 'ballLost' | 'trackEnded' | 'phoneMoved'}} TrackerEvent
 */

export {};
