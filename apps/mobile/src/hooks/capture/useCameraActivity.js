import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../../context/RuntimeContext';
import { isPaused } from '../../domain/capture/captureSelectors';
import useIsAppActive from '../useIsAppActive';

/**
 * Suspends capture while its screen is covered, in the background or held, and keeps the screen
 * awake while the camera runs. Returns the CameraView's `isActive`.
 */
export default function useCameraActivity(store, { isHeld }) {
  const { keepAwake } = useServices();
  const machine = useStore(store, state => state.machine);
  const isRecording = useStore(store, state => state.isRecording);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const shouldSuspend = isHeld || !isVisible;
  const isCameraNeeded = isVisible && !isPaused(machine) && !machine.hasCameraError;

  useEffect(() => {
    if (shouldSuspend !== machine.isSuspended) {
      store.getState().dispatchEvent({ type: shouldSuspend ? 'suspended' : 'unsuspended' });
    }
  }, [store, shouldSuspend, machine.isSuspended]);

  useEffect(() => {
    if (!isCameraNeeded) {
      return undefined;
    }
    keepAwake.activateKeepAwake();
    return () => keepAwake.deactivateKeepAwake();
  }, [isCameraNeeded, keepAwake]);

  // A recording has to end before its camera stops.
  return isCameraNeeded || isRecording;
}
