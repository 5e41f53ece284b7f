import { useTranslation } from 'react-i18next';
import { useStores } from '../context/RuntimeContext';
import useAsyncAction from './useAsyncAction';
import useToast from './useToast';

/** Restores an earlier purchase, and reports the outcome in a toast. */
export default function useRestorePurchase() {
  const { t } = useTranslation('premium');
  const { premium } = useStores();
  const showToast = useToast();

  const { runAction, isRunning } = useAsyncAction(async () => {
    const outcome = await premium.getState().restorePurchase();
    showToast({
      tone: outcome === 'granted' ? 'success' : 'error',
      message: t(`outcomes.${outcome}`),
    });
  });

  return { restorePurchase: runAction, isRestoring: isRunning };
}
