/** The sections of the stroke analysis of `putts`. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import ListCard from '../../design-system/components/ListCard';
import SectionHeader from '../../design-system/components/SectionHeader';
import { DIRECTION_SPREAD_DEG, DISTANCE_SPREAD_PCT } from '../../domain/puttingBaselines';
import useStrokeAnalysis from '../../hooks/progress/useStrokeAnalysis';
import { puttsPropType } from '../review/propTypes';
import AnalysisSource from './AnalysisSource';
import BandMisses from './BandMisses';
import FaultList from './FaultList';
import PuttsNeededCard from './PuttsNeededCard';
import SpreadComparison from './SpreadComparison';
import TempoConsistency from './TempoConsistency';

function StrokeAnalysis({ putts, windowDays }) {
  const { t } = useTranslation('coaching');
  const { report, fallbackReason, refreshReport } = useStrokeAnalysis(putts, windowDays);
  const { puttCount, puttsNeeded, faults, overall, bands } = report;
  return (
    <>
      <AnalysisSource fallbackReason={fallbackReason} onRetry={refreshReport} />
      {puttsNeeded > 0 ? (
        <PuttsNeededCard puttCount={puttCount} puttsNeeded={puttsNeeded} windowDays={windowDays} />
      ) : (
        <>
          <FaultList faults={faults} puttCount={puttCount} />
          <SectionHeader title={t('spread.title')} />
          <SpreadComparison
            title={t('spread.direction.title')}
            description={t('spread.direction.description')}
            spread={overall.startAngleSdDeg}
            baselines={DIRECTION_SPREAD_DEG}
            unit="°"
          />
          <SpreadComparison
            title={t('spread.distance.title')}
            description={t('spread.distance.description')}
            spread={overall.distanceSdPct}
            baselines={DISTANCE_SPREAD_PCT}
            unit="%"
          />
          <TempoConsistency profile={overall} />
          <SectionHeader title={t('misses.title')} />
          <ListCard>
            {bands.map(profile => (
              <BandMisses key={profile.band} profile={profile} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

StrokeAnalysis.propTypes = {
  putts: puttsPropType.isRequired,
  windowDays: PropTypes.number.isRequired,
};

export default StrokeAnalysis;
