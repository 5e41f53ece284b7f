import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { encodeRecording } from '../../../dev/fakes/camera/sceneRecording';
import createFakeVideo from '../../../dev/fakes/createFakeVideo';
import createScene from '../../../dev/scene/createScene';

const { VideoView } = createFakeVideo();

function recordOneSecond() {
  const scene = createScene({ fps: 1 });
  scene.skipFrame();
  return encodeRecording(scene, 0).path;
}

beforeEach(() => jest.useFakeTimers());

describe('createFakeVideo', () => {
  it('reports the duration of a recording', () => {
    const onLoad = jest.fn();

    render(<VideoView uri={recordOneSecond()} isPaused onLoad={onLoad} />);

    expect(onLoad).toHaveBeenCalledWith({ durationMs: 1000 });
  });

  it('plays on from a seek at the requested rate', () => {
    const onProgress = jest.fn();
    const ref = createRef();
    render(<VideoView ref={ref} uri={recordOneSecond()} rate={0.25} onProgress={onProgress} />);

    act(() => ref.current.seekTo(500));
    act(() => jest.advanceTimersByTime(400));

    expect(onProgress).toHaveBeenLastCalledWith({ positionMs: 600 });
  });

  it('ends once', () => {
    const onEnd = jest.fn();
    render(<VideoView uri={recordOneSecond()} onEnd={onEnd} />);

    act(() => jest.advanceTimersByTime(1100));
    act(() => jest.advanceTimersByTime(1000));

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('reports a URI that is not a recording', () => {
    const onError = jest.fn();

    render(<VideoView uri="file:///missing.mp4" onError={onError} />);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
