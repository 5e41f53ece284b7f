import { renderHook } from '@testing-library/react-native';
import useGravity from '../../../src/device/camera/useGravity';

const mockSensor = { get: jest.fn() };

jest.mock('react-native-reanimated', () => ({
  SensorType: {},
  useAnimatedSensor: () => ({ sensor: mockSensor }),
}));

function sampleGravity(firstReading, laterReading, durationMs) {
  const callbacks = { onGravity: jest.fn(), onError: jest.fn() };
  mockSensor.get.mockReturnValueOnce(firstReading).mockReturnValue(laterReading);
  renderHook(() => useGravity({ isEnabled: true, ...callbacks }));
  jest.advanceTimersByTime(durationMs);
  return callbacks;
}

const UPRIGHT = { x: 0, y: -9.81, z: 0 };
const NO_READING = { x: 0, y: 0, z: 0 };

beforeEach(() => jest.useFakeTimers());

describe('useGravity', () => {
  it('smooths noise', () => {
    const { onGravity } = sampleGravity(UPRIGHT, { ...UPRIGHT, x: 0.08 }, 200);

    expect(onGravity).toHaveBeenLastCalledWith([0.02, -9.81, 0]);
  });

  it('follows a tilt at once', () => {
    const { onGravity } = sampleGravity(UPRIGHT, { x: 0, y: -9, z: -3.9 }, 200);

    expect(onGravity).toHaveBeenLastCalledWith([0, -9, -3.9]);
  });

  it('waits for the first reading', () => {
    const { onGravity } = sampleGravity(NO_READING, UPRIGHT, 200);

    expect(onGravity.mock.calls).toEqual([[[0, -9.81, 0]]]);
  });

  it('reports once that the sensor gives no reading', () => {
    const { onError } = sampleGravity(NO_READING, NO_READING, 10000);

    expect(onError.mock.calls).toEqual([[expect.objectContaining({ code: 'noGravity' })]]);
  });
});
