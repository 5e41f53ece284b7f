import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import VideoView from '../../../src/device/video/VideoView';

jest.mock('react-native-video', () => 'Video');

const URI = 'file:///clips/putt.mp4';

describe('VideoView', () => {
  it('reports times in milliseconds', () => {
    const onLoad = jest.fn();
    const onProgress = jest.fn();
    render(<VideoView uri={URI} onLoad={onLoad} onProgress={onProgress} />);

    fireEvent(screen.root, 'load', { duration: 2.5 });
    fireEvent(screen.root, 'progress', { currentTime: 0.125 });

    expect(onLoad).toHaveBeenCalledWith({ durationMs: 2500 });
    expect(onProgress).toHaveBeenCalledWith({ positionMs: 125 });
  });

  it('seeks in seconds', () => {
    const seek = jest.fn();
    const ref = createRef();
    render(<VideoView ref={ref} uri={URI} />, { createNodeMock: () => ({ seek }) });

    ref.current.seekTo(1225);

    expect(seek).toHaveBeenCalledWith(1.225);
  });

  it('reports a native failure as an Error', () => {
    const onError = jest.fn();
    render(<VideoView uri={URI} onError={onError} />);

    fireEvent(screen.root, 'error', { error: { code: -11800 } });

    expect(onError).toHaveBeenCalledWith(new Error(`Cannot play ${URI}.`));
  });
});
