import createRecorder from '../../../src/device/camera/createRecorder';

const VIDEO = { path: '/cache/clip.mp4', duration: 2.5 };

async function startRecorder() {
  const camera = {
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
    cancelRecording: jest.fn(),
  };
  const view = { camera, timestampMs: 10000 };
  const recorder = createRecorder(
    () => view.camera,
    () => view.timestampMs,
  );
  await recorder.startRecording();
  return { camera, view, recorder, callbacks: camera.startRecording.mock.calls[0][0] };
}

beforeEach(() => jest.useFakeTimers());

describe('createRecorder', () => {
  it('dates the clip from the newest frame at the stop request', async () => {
    const { recorder, view, callbacks } = await startRecorder();

    const recording = recorder.stopRecording();
    await jest.advanceTimersByTimeAsync(300);
    view.timestampMs += 300;
    callbacks.onRecordingFinished(VIDEO);

    expect(await recording).toEqual({ path: VIDEO.path, durationMs: 2500, startTimestampMs: 7500 });
  });

  it('dates a clip that ended by itself from the newest frame at that time', async () => {
    const { recorder, view, callbacks } = await startRecorder();

    callbacks.onRecordingFinished(VIDEO);
    view.timestampMs += 4000;

    expect((await recorder.stopRecording()).startTimestampMs).toBe(7500);
  });

  it("converts iOS's file URL to a path", async () => {
    const { recorder, callbacks } = await startRecorder();

    callbacks.onRecordingFinished({ ...VIDEO, path: 'file:///var/my%20app/clip.mp4' });

    expect((await recorder.stopRecording()).path).toBe('/var/my app/clip.mp4');
  });

  it('restarts only after the cancelled recording has finished', async () => {
    const { recorder, camera, callbacks } = await startRecorder();

    recorder.cancelRecording();
    const restart = recorder.startRecording();
    await jest.advanceTimersByTimeAsync(1000);
    expect(camera.startRecording).toHaveBeenCalledTimes(1);

    callbacks.onRecordingError(new Error('capture/recording-canceled'));
    await restart;
    expect(camera.startRecording).toHaveBeenCalledTimes(2);
  });

  it('rejects a stop with the error that ended the recording earlier', async () => {
    const { recorder, camera, callbacks } = await startRecorder();
    camera.stopRecording.mockRejectedValue(new Error('capture/no-recording-in-progress'));

    callbacks.onRecordingError(new Error('capture/insufficient-storage'));

    await expect(recorder.stopRecording()).rejects.toThrow('insufficient-storage');
  });

  it('times out when the file is never finished', async () => {
    const { recorder } = await startRecorder();

    const errorMessage = recorder.stopRecording().catch(error => error.message);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await errorMessage).toBe('The recording did not finish in 5000 ms.');
  });

  it('makes no native call after the view has unmounted', async () => {
    const { recorder, camera, view } = await startRecorder();

    const cancellation = recorder.cancelRecording();
    view.camera = null;
    await cancellation;

    expect(camera.cancelRecording).not.toHaveBeenCalled();
  });
});
