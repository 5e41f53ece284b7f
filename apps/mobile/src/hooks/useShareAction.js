import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import useAsyncAction from './useAsyncAction';
import useToast from './useToast';

/** `runShare` passes the sharing service to its callback, and shows a toast when that rejects. */
export default function useShareAction() {
  const { t } = useTranslation('session');
  const { sharing } = useServices();
  const showToast = useToast();

  const { runAction, isRunning } = useAsyncAction(openShareSheet =>
    openShareSheet(sharing).catch(() => showToast({ tone: 'error', message: t('share.error') })),
  );

  return { isSharing: isRunning, runShare: runAction };
}
