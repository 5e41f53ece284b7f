/** Shares a session as an image card and its statistics as text. It needs one analysed putt. */

import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import { MISS_SIDE_COLORS } from '../../design-system/themes';
import useFormatter from '../../hooks/useFormatter';
import useSessionMetrics from '../../hooks/useSessionMetrics';
import useShareCard from '../../hooks/useShareCard';
import useTendency from '../../hooks/useTendency';
import formatDrillScore from '../../i18n/formatDrillScore';
import formatSessionTarget from '../../i18n/formatSessionTarget';
import DispersionPlot from './DispersionPlot';
import { puttsPropType, sessionPropType, summaryPropType } from './propTypes';
import ShareCard, { SHARE_PICTURE_SIZE } from './ShareCard';
import TendencyLabel from './TendencyLabel';

function formatMetricLine({ label, text, spread, side }, t) {
  const mean = side ? t(`common:directionSpoken.${side}`, { amount: text }) : text;
  return spread ? `${label}: ${mean} (${spread})` : `${label}: ${mean}`;
}

function ShareSessionButton({ session, putts, summary }) {
  const { t } = useTranslation('session');
  const formatter = useFormatter();
  const metrics = useSessionMetrics(summary);
  const tendency = useTendency(putts);
  const { cardRef, isSharing, shareCard } = useShareCard();

  const distance = formatSessionTarget(session, summary, formatter);
  const puttsText = t(distance ? 'share.title' : 'common:puttCount', {
    count: summary.puttCount,
    distance,
  });
  const score = formatDrillScore(session, t);
  const drillText = score && `${t(`drills:${session.drillType}.title`)}: ${score}`;
  const onLineCount = t('sideCount.onLine', { puttCount: summary.sideCounts.onLine });
  const stimp = t('common:stimp', { value: formatter.formatStimp(putts.at(-1).stimpFt) });
  const details = drillText ? puttsText : `${onLineCount} · ${stimp}`;
  const { side } = metrics.offline;
  const offline = {
    ...metrics.offline,
    color: MISS_SIDE_COLORS[side],
    labelSuffix: side && (
      <DirectionLabel variant="captionStrong" allowFontScaling={false} side={side} />
    ),
  };

  const shareSession = () =>
    shareCard({
      fileName: `holeward-${format(session.startedAt, 'yyyy-MM-dd')}.png`,
      message: [
        ...(drillText ? [drillText] : []),
        `${puttsText} · ${formatter.formatDate(session.startedAt)}`,
        `${tendency.text} · ${onLineCount}`,
        ...Object.values(metrics).map(metric => formatMetricLine(metric, t)),
        t('share.signature'),
      ].join('\n'),
    });

  return (
    <>
      <Button
        icon="share-outline"
        label={t('common:share')}
        isLoading={isSharing}
        onPress={shareSession}
      />
      <ShareCard
        ref={cardRef}
        date={session.startedAt}
        title={drillText ?? puttsText}
        subtitle={
          <>
            <TendencyLabel variant="label" allowFontScaling={false} putts={putts} />
            {`\u2002${details}`}
          </>
        }
        statistics={[metrics.speed, metrics.angle, offline]}
      >
        <DispersionPlot putts={putts} style={SHARE_PICTURE_SIZE} />
      </ShareCard>
    </>
  );
}

ShareSessionButton.propTypes = {
  session: sessionPropType.isRequired,
  putts: puttsPropType.isRequired,
  summary: summaryPropType.isRequired,
};

export default ShareSessionButton;
