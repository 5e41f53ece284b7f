import { createArmedDriver, listPutts, listTypes, measurePutt } from '../../test/trackerDriver';

/** Returns a frame transform that scales luma by `getGain(timestampMs)`. */
function scaleLuma(getGain) {
  return frame => {
    const gain = getGain(frame.timestampMs);
    const pixels = new Uint8Array(frame.pixels.length);
    for (let index = 0; index < pixels.length; index += 1) {
      pixels[index] = gain * frame.pixels[index];
    }
    return { ...frame, pixels };
  };
}

/** Returns a frame transform that keeps the square around `point` as it is in `sourceFrame`. */
function freezeSquare(sourceFrame, point) {
  const source = sourceFrame.pixels.slice();
  const [left, top] = point.map(value => Math.round(value) - 35);
  return frame => {
    for (let row = top; row < top + 70; row += 1) {
      const start = row * frame.rowStride + left;
      frame.pixels.set(source.subarray(start, start + 70), start);
    }
    return frame;
  };
}

describe('putt tracker: the next ball', () => {
  it.each([
    ['target', 1.15],
    ['parallel', 0],
  ])(
    'in %s mode, reads a straight putt from 6 cm right of the line as %d°',
    (aimMode, angleDeg) => {
      const driver = createArmedDriver({ aimMode });
      measurePutt(driver);

      expect(listTypes(driver.playAction(driver.scene.rakeBallIn([0.06, 0])))).toEqual(['armed']);
      expect(measurePutt(driver).startAngleDeg).toBeCloseTo(angleDeg, 1);
    },
  );

  it('aims at a changed target distance', () => {
    const driver = createArmedDriver();
    measurePutt(driver);
    driver.playAction(driver.scene.placeBall([0.06, 0]));
    driver.sendCommand({ type: 'setTargetDistance', targetDistanceM: 1 });
    expect(measurePutt(driver).startAngleDeg).toBeCloseTo(3.43, 1);
  });

  it('leaves a spare ball for one put where the first ball was', () => {
    const driver = createArmedDriver();
    const { scene, playAction } = driver;
    measurePutt(driver);
    scene.placeBall([0.13, 0]);
    expect(listTypes(playAction({ durationMs: 1500 }))).toEqual(['armed']);
    driver.transformFrame = freezeSquare(scene.renderFrame(), scene.getBallPoint());

    scene.placeBall([0, 0]);

    expect(listTypes(playAction({ durationMs: 1500 }))).toEqual(['ballLost', 'armed']);
    expect(measurePutt(driver).speedMps).toBeCloseTo(2, 1);
  });
});

describe('putt tracker: what is not a putt', () => {
  it.each([
    ['a practice stroke beside the ball', scene => scene.swingBesideBall()],
    ['a step that hides the ball', scene => scene.walkThrough()],
    ['a step across the line', scene => scene.walkThrough(0.3)],
  ])('stores nothing for %s, and measures the putt after it', (_, startAction) => {
    const driver = createArmedDriver();
    expect(listPutts(driver.playAction(startAction(driver.scene)))).toEqual([]);
    expect(measurePutt(driver).speedMps).toBeCloseTo(2, 1);
  });

  it('stores nothing for a lifted ball', () => {
    const { scene, playAction } = createArmedDriver();
    expect(listTypes(playAction(scene.liftBall()))).toEqual(['impact', 'trackEnded', 'ballLost']);
  });

  it('fails the first stroke of the putter alone, and ignores the rehearsals after it', () => {
    const { scene, playAction } = createArmedDriver();
    playAction(scene.liftBall());
    expect(playAction(scene.swingWithoutBall())).toMatchObject([
      { type: 'puttFailed', reason: 'noBall' },
    ]);
    expect(playAction(scene.swingWithoutBall())).toEqual([]);
  });

  it('ignores a stroke without a ball after an automatic arm', () => {
    const { scene, playAction, sendCommand } = createArmedDriver();
    playAction(scene.liftBall());
    sendCommand({ type: 'arm', isAutomatic: true });
    expect(playAction(scene.swingWithoutBall())).toEqual([]);
  });

  it.each([
    ['sudden', timestampMs => (timestampMs < 1500 ? 1 : 0.5)],
    ['gradual', timestampMs => Math.max(0.5, 1.5 - timestampMs / 2000)],
  ])('keeps the lock through a %s halving of the brightness', (_, getGain) => {
    const driver = createArmedDriver();
    driver.transformFrame = scaleLuma(getGain);
    expect(driver.playAction()).toEqual([]);
    expect(measurePutt(driver).speedMps).toBeCloseTo(2, 1);
  });
});

describe('putt tracker: interruptions', () => {
  it.each([
    ['jumps ahead', 60000],
    ['restarts', -1000],
  ])('resumes after a call when the clock %s', (_, offsetMs) => {
    const driver = createArmedDriver();
    driver.transformFrame = frame => ({ ...frame, timestampMs: frame.timestampMs + offsetMs });
    expect(listTypes(driver.playAction())).toEqual(['armed']);
    expect(measurePutt(driver)).toMatchObject({ speedMps: expect.closeTo(2, 1), captureFps: 30 });
  });

  it('stores nothing for a ball that left during the interruption', () => {
    const driver = createArmedDriver();
    driver.transformFrame = frame => ({ ...frame, timestampMs: frame.timestampMs + 60000 });
    expect(listTypes(driver.playAction(driver.scene.hideBall()))).toEqual(['ballLost']);
  });

  it('disarms after a lasting shift of the phone', () => {
    const driver = createArmedDriver();
    driver.scene.shiftCamera();
    expect(listTypes(driver.playAction({ durationMs: 1500 }))).toContain('phoneMoved');
    expect(measurePutt(driver)).toBeUndefined();
  });

  it('carries on after a touch that leaves the phone where it was', () => {
    const driver = createArmedDriver();
    driver.transformFrame = frame =>
      frame.timestampMs < 1400
        ? { ...frame, pixels: frame.pixels.slice().copyWithin(0, 9) }
        : frame;
    expect(listTypes(driver.playAction({ durationMs: 1500 }))).toEqual([
      'impact',
      'trackEnded',
      'armed',
    ]);
    expect(driver.lastStatus.framing.isSteady).toBe(true);
  });
});
