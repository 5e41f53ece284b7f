import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, parseCode } from '../domain/signInInput';
import { ApiError } from '../services/api/httpClient';
import useAccount from './useAccount';
import useAsyncAction from './useAsyncAction';
import useSecondsUntil from './useSecondsUntil';
import useToast from './useToast';

const RESEND_DELAY_MS = 30_000;

/** The code screen's state. A code is submitted as soon as its last digit is entered. */
export default function useCodeEntry(email) {
  const { t } = useTranslation('account');
  const { requestCode, signIn } = useAccount();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);

  const verification = useAsyncAction(async completeCode => {
    await signIn({ email, code: completeCode });
    showToast({ message: t('code.signedIn') });
  });
  const resend = useAsyncAction(async () => {
    verification.clearError();
    await requestCode(email);
    setCode('');
    setSentAtMs(Date.now());
    showToast({ message: t('code.resent') });
  });

  const error = resend.error ?? verification.error;
  const isLocked = useSecondsUntil(error?.code === 'email_locked' ? error.retryAtMs : 0) > 0;
  const isExpired =
    error?.code === 'invalid_code' && Date.now() - sentAtMs > CODE_LIFETIME_MINUTES * 60_000;
  // A storage error comes after the server has accepted the code, which works only once.
  const isConsumed = verification.error !== null && !(verification.error instanceof ApiError);

  function submitCode(completeCode = code) {
    resend.clearError();
    verification.runAction(completeCode);
  }

  function changeCode(text) {
    const newCode = parseCode(text, code);
    if (newCode === code || isLocked || verification.isRunning) {
      return;
    }
    setCode(newCode);
    verification.clearError();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return {
    code,
    error,
    isLocked,
    isExpired,
    needsNewCode: isExpired || isConsumed,
    isRefused: ['invalid_code', 'email_locked'].includes(verification.error?.code),
    isVerifying: verification.isRunning,
    isResending: resend.isRunning,
    resendSeconds: useSecondsUntil(sentAtMs + RESEND_DELAY_MS),
    changeCode,
    submitCode: () => submitCode(),
    resendCode: resend.runAction,
    retryRequest: () => (resend.error ? resend.runAction() : submitCode()),
  };
}
