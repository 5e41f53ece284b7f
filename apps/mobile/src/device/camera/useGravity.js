/** Samples and smooths the gravity sensor. */

import { useEffect } from 'react';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import { addScaled } from '../../analysis/geometry/vector';

const SENSOR_CONFIG = { interval: 100 };
const SAMPLE_INTERVAL_MS = 200;
const MAX_EMPTY_SAMPLE_COUNT = 15;
const SMOOTHING_FACTOR = 0.25;
// A change of this size is a tilt of 1°, which is movement and not noise.
const MOVEMENT_THRESHOLD_MPS2 = 0.17;

function smoothGravity(previous, sample) {
  const change = addScaled(sample, previous, -1);
  const hasMoved = Math.hypot(...change) > MOVEMENT_THRESHOLD_MPS2;
  return hasMoved ? sample : addScaled(previous, change, SMOOTHING_FACTOR);
}

/**
 * While `isEnabled`, calls `onGravity([x, y, z])` five times a second, in the phone's axes.
 * A change of either callback restarts the smoothing.
 */
export default function useGravity({ isEnabled, onGravity, onError }) {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, SENSOR_CONFIG);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let gravity = [0, 0, 0];
    let emptySampleCount = 0;

    function readSample() {
      // The value is zero until the first reading, and stays so on a phone without the sensor.
      const { x, y, z } = sensor.get();
      if (Math.hypot(x, y, z) > 0) {
        gravity = smoothGravity(gravity, [x, y, z]);
        onGravity(gravity);
        return;
      }
      emptySampleCount += 1;
      if (emptySampleCount === MAX_EMPTY_SAMPLE_COUNT) {
        const message = `The gravity sensor gave no reading in ${emptySampleCount} samples.`;
        onError(Object.assign(new Error(message), { code: 'noGravity' }));
      }
    }

    readSample();
    const timerId = setInterval(readSample, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isEnabled, onError, onGravity, sensor]);
}
