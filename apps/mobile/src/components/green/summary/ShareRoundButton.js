/** Shares a round as an image card and its totals as text. */

import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../design-system/components/IconButton';
import TurfStripes from '../../../design-system/components/TurfStripes';
import useRoundTotals from '../../../hooks/green/useRoundTotals';
import useFormatter from '../../../hooks/useFormatter';
import useShareCard from '../../../hooks/useShareCard';
import { formatRoundSettings } from '../../../i18n/greenText';
import ShareCard, { SHARE_PICTURE_SIZE } from '../../review/ShareCard';
import { roundPropType, strokePropType } from '../propTypes';
import FinishMap from './FinishMap';
import ScoreGrid from './ScoreGrid';

function ShareRoundButton({ round, strokes, startedAt }) {
  const { t } = useTranslation('green');
  const { formatDate } = useFormatter();
  const { title, statistics } = useRoundTotals(round, strokes);
  const { cardRef, isSharing, shareCard } = useShareCard();
  const subtitle = `${t('play.title')} · ${formatRoundSettings(t, round)}`;

  const shareRound = () =>
    shareCard({
      fileName: `holeward-round-${format(startedAt, 'yyyy-MM-dd')}.png`,
      message: [
        `${title} · ${formatDate(startedAt)}`,
        subtitle,
        ...statistics.map(({ label, value, unit = '' }) => `${label}: ${value} ${unit}`.trim()),
        t('summary.shareSignature'),
      ].join('\n'),
    });

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common:share')}
        isDisabled={isSharing}
        onPress={shareRound}
      />
      <ShareCard
        ref={cardRef}
        date={startedAt}
        title={title}
        subtitle={subtitle}
        statistics={statistics}
      >
        <TurfStripes />
        {round.mode === 'practice' ? (
          <FinishMap strokes={strokes} {...SHARE_PICTURE_SIZE} />
        ) : (
          <ScoreGrid round={round} />
        )}
      </ShareCard>
    </>
  );
}

ShareRoundButton.propTypes = {
  round: roundPropType.isRequired,
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
  startedAt: PropTypes.string.isRequired,
};

export default ShareRoundButton;
