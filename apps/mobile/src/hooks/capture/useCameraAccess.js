import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/RuntimeContext';
import useIsAppActive from '../useIsAppActive';
import useSettings from '../useSettings';

const CAMERA_POSITIONS = ['back', 'front'];

/**
 * Asks for the camera permission, and picks the user's camera or else the one that the phone has.
 * @returns {{access: 'pending' | 'granted' | 'denied' | 'unavailable', position?: string,
 *   otherPosition?: string}}
 */
export default function useCameraAccess() {
  const { camera } = useServices();
  const preferredPosition = useSettings(settings => settings.cameraPosition);
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState('pending');

  useEffect(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);

  useEffect(() => {
    // The user may be returning from the system's settings.
    if (isAppActive && camera.hasPermission()) {
      setPermission('granted');
    }
  }, [camera, isAppActive]);

  // Read once: a mounted camera that disappears reports an error, which restarts Setup.
  const positions = useMemo(
    () =>
      CAMERA_POSITIONS.filter(candidate => permission === 'granted' && camera.hasCamera(candidate)),
    [camera, permission],
  );
  const position = positions.includes(preferredPosition) ? preferredPosition : positions[0];
  return {
    access: permission === 'granted' && !position ? 'unavailable' : permission,
    position,
    otherPosition: positions.find(candidate => candidate !== position),
  };
}
