import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import { selectAnalysedPutts } from '../domain/statistics';
import {
  closeSession,
  closeStaleSessions,
  findResumableSession,
} from '../services/capture/openSessions';
import useRecordQuery from './useRecordQuery';
import useStableCallback from './useStableCallback';
import useToast from './useToast';
import useToday from './useToday';

async function readPracticeHome(records, dayStart) {
  const [activity, resumableSession, firstPage] = await Promise.all([
    records.listActivitySince(dayStart),
    findResumableSession(records, dayStart),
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
  const dayStart = useToday();
  const query = useRecordQuery(
    useCallback(source => readPracticeHome(source, dayStart), [dayStart]),
  );
  const reportError = useStableCallback(() =>
    showToast({ tone: 'error', message: t('end.error') }),
  );

  // While this screen has the focus, no capture is writing to an open session.
  useFocusEffect(
    useCallback(() => {
      closeStaleSessions(records, dayStart).catch(reportError);
    }, [dayStart, records, reportError]),
  );

  return { ...query, endSession: ({ id }) => closeSession(records, id).catch(reportError) };
}
