import { useEffect } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import useStableCallback from '../useStableCallback';

/**
 * Returns the action that opens a putt's Replay over capture. Replay's Next putt returns with the
 * route parameter `isNextPuttRequested`, which is carried out once capture runs again.
 */
export default function usePuttReplay(capture) {
  const navigation = useNavigation();
  const route = useRoute();
  const requestNextPutt = useStableCallback(capture.requestNextPutt);
  const isNextPuttDue = Boolean(route.params?.isNextPuttRequested) && !capture.isSuspended;

  useEffect(() => {
    if (isNextPuttDue) {
      navigation.setParams({ isNextPuttRequested: false });
      requestNextPutt();
    }
  }, [isNextPuttDue, navigation, requestNextPutt]);

  return putt => navigation.navigate('Replay', { puttId: putt.id, captureRouteName: route.name });
}
