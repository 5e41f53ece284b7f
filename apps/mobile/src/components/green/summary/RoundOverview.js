/** The content of a round's summary: its totals, its scorecard or map of misses, and its putts. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Card from '../../../design-system/components/Card';
import Notice from '../../../design-system/components/Notice';
import SectionHeader from '../../../design-system/components/SectionHeader';
import { isHoleComplete } from '../../../domain/green/roundRules';
import useRoundTotals from '../../../hooks/green/useRoundTotals';
import { formatRoundProgress } from '../../../i18n/greenText';
import { roundPropType, strokePropType } from '../propTypes';
import StatisticsRow from '../StatisticsRow';
import FinishMap from './FinishMap';
import Scorecard from './Scorecard';
import StrokeList from './StrokeList';
import StrokesGainedCard from './StrokesGainedCard';

// The longest totals of each mode fill the card's width at these fractions of the window's.
const NUMERAL_SIZE_FRACTIONS = { play18: 0.145, practice: 0.115 };
const MAX_NUMERAL_SIZE = 64;
const MAP_SIZE = { width: 320, height: 220 };

const styles = StyleSheet.create({
  map: { alignItems: 'center' },
});

function RoundOverview({ round, strokes }) {
  const { t } = useTranslation('green');
  const { width } = useWindowDimensions();
  const { statistics } = useRoundTotals(round, strokes);
  const size = Math.min(MAX_NUMERAL_SIZE, Math.round(NUMERAL_SIZE_FRACTIONS[round.mode] * width));
  const isPractice = round.mode === 'practice';
  return (
    <>
      {round.state !== 'finished' && (
        <Notice
          message={t(`summary.${round.state}`, { progress: formatRoundProgress(t, round) })}
        />
      )}
      <Card variant="turf" padding="dense">
        <StatisticsRow
          statistics={statistics}
          size={size}
          labelVariant="label"
          labelColor="onTurfMuted"
        />
      </Card>
      {isPractice && strokes.length > 0 && (
        <>
          <SectionHeader title={t('summary.misses')} />
          <Card variant="turf" padding="none" style={styles.map}>
            <FinishMap strokes={strokes} {...MAP_SIZE} />
          </Card>
        </>
      )}
      {!isPractice && <Scorecard round={round} />}
      {!isPractice && round.holes.some(isHoleComplete) && <StrokesGainedCard round={round} />}
      {strokes.length > 0 && <StrokeList strokes={strokes} mode={round.mode} />}
    </>
  );
}

RoundOverview.propTypes = {
  round: roundPropType.isRequired,
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
};

export default RoundOverview;
