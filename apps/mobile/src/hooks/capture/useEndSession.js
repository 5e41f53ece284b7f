import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useStableCallback from '../useStableCallback';
import useToast from '../useToast';

/**
 * Returns the action that ends the session and replaces the screen with its summary. A session
 * without putts returns to the tabs.
 */
export default function useEndSession(capture) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const showToast = useToast();

  return useStableCallback(async () => {
    if (capture.isStopped) {
      return;
    }
    try {
      const session = await capture.endSession();
      if (session) {
        navigation.replace('SessionSummary', { sessionId: session.id });
      } else {
        navigation.popTo('Tabs');
      }
    } catch {
      showToast({ tone: 'error', message: t('end.error') });
    }
  });
}
