import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import { selectAnalysedPutts } from '../domain/statistics';
import {
  closeSession,
  closeStaleSessions,
  findResumableSession,
} from '../services/capture/openSessions';
import useIsAppActive from './useIsAppActive';
import useRecordQuery from './useRecordQuery';
import useStableCallback from './useStableCallback';
import useToast from './useToast';

async function readPracticeHome(records) {
  const now = new Date();
  const [activity, resumableSession, firstPage] = await Promise.all([
    records.listActivitySince(startOfDay(now)),
    findResumableSession(records, now),
    records.listSessionPage({ limit: 1 }),
  ]);
  const today = activity.find(
    ({ session, putts }) => session.kind === 'camera' && selectAnalysedPutts(putts).length > 0,
  );
  return { today, resumableSession, hasHistory: firstPage.sessions.length > 0 };
}

/** Reads today's latest session and the one that can be resumed, and closes older open ones. */
export default function usePracticeHome() {
  const { t } = useTranslation('capture');
  const { records } = useServices();
  const showToast = useToast();
  const isAppActive = useIsAppActive();
  const query = useRecordQuery(readPracticeHome);
  const { reload } = query;
  const reportError = useStableCallback(() =>
    showToast({ tone: 'error', message: t('end.error') }),
  );

  // While this screen has the focus, no capture is writing to an open session.
  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        // The reload covers a day that changed while the app was in the background.
        closeStaleSessions(records, new Date()).then(reload, reportError);
      }
    }, [isAppActive, records, reload, reportError]),
  );

  return { ...query, endSession: ({ id }) => closeSession(records, id).catch(reportError) };
}
