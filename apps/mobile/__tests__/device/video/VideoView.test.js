import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import mockPhone from '../../../test/native/mockPhone';
import VideoView from '../../../src/device/video/VideoView';
import { SEEK_DURATION_MS } from '../../../test/native/video';

jest.useFakeTimers();

async function renderVideo(props) {
  const phone = await mockPhone({ files: new Map([['/putt.mp4', Buffer.alloc(1)]]) });
  const ref = createRef();
  render(<VideoView ref={ref} uri="file:///putt.mp4" {...props} />);
  return { player: phone.player, seekTo: ref.current.seekTo };
}

describe('VideoView', () => {
  it('reports times in milliseconds', async () => {
    const onLoad = jest.fn();
    const onProgress = jest.fn();
    const { player } = await renderVideo({ onLoad, onProgress });

    player.props.onProgress({ currentTime: 0.125 });

    expect(onLoad).toHaveBeenCalledWith({ durationMs: 5000 });
    expect(onProgress).toHaveBeenCalledWith({ positionMs: 125 });
  });

  it('finishes a seek, then goes to the latest position requested meanwhile', async () => {
    const { player, seekTo } = await renderVideo();

    [1225, 1300, 1450].forEach(seekTo);

    jest.advanceTimersByTime(SEEK_DURATION_MS);
    expect(player.positionS).toBe(1.225);
    jest.advanceTimersByTime(SEEK_DURATION_MS);
    expect(player.positionS).toBe(1.45);
  });

  it('continues after a seek that the player ignores', async () => {
    const { player, seekTo } = await renderVideo();

    [0, 500].forEach(seekTo);
    jest.runAllTimers();

    expect(player.positionS).toBe(0.5);
  });

  it('reports no position during a seek', async () => {
    const onProgress = jest.fn();
    const { player, seekTo } = await renderVideo({ onProgress });

    seekTo(1000);
    player.props.onProgress({ currentTime: 3 });
    jest.advanceTimersByTime(SEEK_DURATION_MS);
    player.props.onProgress({ currentTime: 1 });

    expect(onProgress.mock.calls).toEqual([[{ positionMs: 1000 }]]);
  });

  it('reports a native failure as an Error', async () => {
    const onError = jest.fn();

    await renderVideo({ uri: 'file:///missing.mp4', onError });

    expect(onError).toHaveBeenCalledWith(new Error('Cannot play file:///missing.mp4.'));
  });
});
