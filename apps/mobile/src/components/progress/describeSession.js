import { listLatestStrokes } from '../../domain/green/roundRules';
import { summarizeRound, summarizeStrokes } from '../../domain/green/roundStatistics';
import { getMissSide } from '../../domain/puttMetrics';
import { summarizePutts } from '../../domain/statistics';
import { formatNumber } from '../../i18n/createFormatter';
import formatDrillScore from '../../i18n/formatDrillScore';
import formatSessionTarget from '../../i18n/formatSessionTarget';

function describeGreenSession({ round, putts }, { t }) {
  // A session can arrive from the server before its round.
  if (!round) {
    return { facts: [t('sessions.green.unknown')] };
  }
  const isPlay = round.mode === 'play18';
  const { puttCount, holedPct, completeHoleCount } = isPlay
    ? summarizeRound(round)
    : summarizeStrokes(listLatestStrokes(round, putts));
  const facts = [t(`sessions.green.${round.mode}`), t('common:puttCount', { count: puttCount })];
  if (isPlay && round.state !== 'finished') {
    return { facts, score: t('sessions.partialRound', { completeHoleCount }) };
  }
  if (puttCount === 0) {
    return { facts };
  }
  return { facts, score: t('sessions.holed', { percent: formatNumber(holedPct, 0) }) };
}

function describeCameraSession({ session, putts }, { t, formatter }) {
  const { startedAt, drillType } = session;
  const summary = summarizePutts(putts);
  const { puttCount, offlineCm } = summary;
  const facts = [
    drillType ? t(`drills:${drillType}.title`) : formatter.formatDate(startedAt, 'time'),
    t('common:puttCount', { count: puttCount }),
    formatSessionTarget(session, summary, formatter),
  ].filter(Boolean);
  if (puttCount === 0) {
    return { facts };
  }
  const score = formatDrillScore(session, t);
  if (score) {
    return { facts, score };
  }
  const amount = formatter.formatOffset(offlineCm.mean).text;
  return { facts, meanMiss: { side: getMissSide(offlineCm.mean), amount } };
}

/**
 * Returns the texts of a session's row. `t` translates the `progress` namespace.
 * @param {{session: object, putts: object[], round: object | null}} records
 * @returns {{facts: string[], score?: string, meanMiss?: {side: string, amount: string}}}
 */
export default function describeSession(records, { t, formatter }) {
  const describeKind =
    records.session.kind === 'green' ? describeGreenSession : describeCameraSession;
  return describeKind(records, { t, formatter });
}
