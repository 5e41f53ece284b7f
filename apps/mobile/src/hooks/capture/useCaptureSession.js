import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../context/RuntimeContext';
import createId from '../../services/createId';
import createCaptureSessionStore from '../../stores/captureSessionStore';
import useSettings from '../useSettings';
import useStableCallback from '../useStableCallback';

/** Returns the putts of the session being captured, and the actions that write to it. */
export default function useCaptureSession({ sessionId, sessionFields }) {
  const { t } = useTranslation('capture');
  const { records } = useServices();
  const { showToast, expireToast } = useStores().toast.getState();
  const surfaceName = useSettings(settings => settings.surfaceName);
  const [store] = useState(() =>
    createCaptureSessionStore({ records, sessionId: sessionId ?? createId() }),
  );
  const session = useStore(store);
  const surfaceFields = sessionFields.kind === 'camera' && surfaceName ? { surfaceName } : {};

  const showError = useStableCallback(key => showToast({ tone: 'error', message: t(key) }));

  useEffect(() => {
    // `addPutt` repeats a read that failed.
    store
      .getState()
      .loadPutts()
      .catch(() => showError('common:loadError.title'));
  }, [store, showError]);

  function deletePuttWithUndo(putt) {
    session.hidePutt(putt);
    showToast({
      message: t('result.deleted'),
      actionLabel: t('common:undo'),
      onAction: () => session.restorePutt(putt),
      onExpire: () =>
        session.deletePutt(putt).catch(() => {
          session.restorePutt(putt);
          showError('result.deleteError');
        }),
    });
  }

  return {
    putts: session.putts,
    nextIndex: session.nextIndex,
    addPutt: putt => session.addPutt(putt, { ...surfaceFields, ...sessionFields }),
    deletePuttWithUndo,
    endSession() {
      // Carries out a deletion that still offers Undo.
      expireToast();
      return session.endSession(surfaceFields);
    },
  };
}
