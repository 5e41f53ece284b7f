import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import useToast from './useToast';

/** `runShare` passes the sharing service to its callback, and shows a toast when that rejects. */
export default function useShareAction() {
  const { t } = useTranslation('session');
  const { sharing } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function runShare(openShareSheet) {
    setIsSharing(true);
    try {
      await openShareSheet(sharing);
    } catch {
      showToast({ tone: 'error', message: t('share.error') });
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, runShare };
}
