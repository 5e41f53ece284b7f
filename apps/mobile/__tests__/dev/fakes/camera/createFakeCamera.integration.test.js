import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import createFakeCamera from '../../../../dev/fakes/camera/createFakeCamera';
import { assessFraming } from '../../../../src/analysis/framing/assessFraming';
import * as puttTracker from '../../../../src/analysis/puttTracker';
import { mapViewToBuffer } from '../../../../src/domain/viewMapping';

const VIEW_SIZE = { width: 390, height: 620 };

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function armCamera(position, fps) {
  const { CameraView, controls } = createFakeCamera({ fps, timeScale: 10 });
  const ref = createRef();
  const callbacks = { onEvent: jest.fn(), onGeometry: jest.fn(), onError: jest.fn() };
  render(
    <CameraView
      ref={ref}
      position={position}
      isActive
      frameAnalyzer={puttTracker}
      onEvent={callbacks.onEvent}
      onGeometry={callbacks.onGeometry}
      onError={callbacks.onError}
    />,
  );
  const toBuffer = point =>
    mapViewToBuffer(point, callbacks.onGeometry.mock.lastCall[0], VIEW_SIZE);
  const { sendCommand } = ref.current;

  sendCommand({ type: 'lockBall', point: toBuffer(controls.getBallViewPoint(VIEW_SIZE)) });
  await advanceTime(500);
  const point = toBuffer(controls.getTargetViewPoint(VIEW_SIZE));
  sendCommand({ type: 'setTarget', point, targetDistanceM: 3, aimMode: 'target' });
  sendCommand({ type: 'arm' });

  const getEvents = typePrefix =>
    callbacks.onEvent.mock.calls.flat().filter(({ type }) => type.startsWith(typePrefix));
  return { controls, sendCommand, getEvents };
}

beforeEach(() => jest.useFakeTimers());

describe('the fake camera with the real analysis', () => {
  it('passes every framing check', async () => {
    const { getEvents } = await armCamera('back', 60);
    await advanceTime(1000);

    const { checks } = assessFraming(getEvents('status').at(-1).framing);

    expect(Object.values(checks).filter(check => !check.isOk)).toEqual([]);
  });

  it.each([
    ['back', 240],
    ['front', 30],
  ])('yields consecutive putts as struck, from the %s camera at %i fps', async (position, fps) => {
    const { controls, getEvents } = await armCamera(position, fps);

    controls.strikePutt({ speedMps: 2, startAngleDeg: 1.4 });
    controls.strikePutt({ speedMps: 1.2, startAngleDeg: -3 });
    await advanceTime(6000);

    expect(getEvents('putt').map(event => event.measurement)).toMatchObject([
      { speedMps: expect.closeTo(2, 1), startAngleDeg: expect.closeTo(1.4, 0) },
      { speedMps: expect.closeTo(1.2, 1), startAngleDeg: expect.closeTo(-3, 0) },
    ]);
  });

  it('places the next ball only at the next tracker command', async () => {
    const { controls, sendCommand, getEvents } = await armCamera('back', 60);
    controls.strikePutt();
    await advanceTime(3000);
    expect(getEvents('armed')).toHaveLength(1);

    sendCommand({ type: 'arm' });
    await advanceTime(2000);

    expect(getEvents('armed')).toHaveLength(2);
  });

  it('yields a failed putt for a stroke after hideBall', async () => {
    const { controls, getEvents } = await armCamera('back', 60);

    controls.hideBall();
    controls.strikePutt();
    await advanceTime(3000);

    expect(getEvents('putt')).toMatchObject([{ type: 'puttFailed', reason: 'noBall' }]);
  });
});
