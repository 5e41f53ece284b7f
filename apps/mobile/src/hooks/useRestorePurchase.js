import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/RuntimeContext';
import useToast from './useToast';

/** Restores an earlier purchase, and reports the outcome in a toast. */
export default function useRestorePurchase() {
  const { t } = useTranslation('premium');
  const { premium } = useStores();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase() {
    setIsRestoring(true);
    const outcome = await premium.getState().restorePurchase();
    setIsRestoring(false);
    showToast({
      tone: outcome === 'granted' ? 'success' : 'error',
      message: t(`outcomes.${outcome}`),
    });
  }

  return { restorePurchase, isRestoring };
}
