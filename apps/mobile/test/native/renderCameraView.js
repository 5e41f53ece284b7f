import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import mockCamera from './mockCamera';
import CameraView from '../../src/device/camera/CameraView';

/** Mounts the real camera adapter on mocked hardware. Other options go to `mockCamera`. */
export default function renderCameraView({ frameAnalyzer, position = 'back', ...options }) {
  const phone = mockCamera({ position, ...options });
  const ref = createRef();
  const events = [];
  const geometries = [];
  const errorMessages = [];
  render(
    <CameraView
      ref={ref}
      position={position}
      isActive
      frameAnalyzer={frameAnalyzer}
      onEvent={event => events.push(event)}
      onGeometry={geometry => geometries.push(geometry)}
      onError={error => errorMessages.push(error.message)}
    />,
  );
  return { ...phone, camera: ref.current, events, geometries, errorMessages };
}
